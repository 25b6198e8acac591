import { httpsCallable, type Functions } from "firebase/functions";
import { z } from "zod";

import type { CommandInput, CommandName, CommandResult } from "@domain/commands";
import { DomainError, domainErrorCodeSchema } from "@domain/common/errors";

import { NetworkError } from "@/utils/networkError";

import type { Connectivity } from "./connectivity";

const DEFAULT_TIMEOUT_MS = 20_000;

/** Only the server's own rejections carry `details`; a gateway's 404 or 429 is worth a retry. */
const rejectionSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replace("functions/", ""))
    .pipe(domainErrorCodeSchema),
  details: z.object({ message: z.string(), field: z.string().nullable() }),
});

/** Calls the Cloud Functions. Rejects with a `DomainError`, a `NetworkError` or the SDK's error. */
export class Api {
  constructor(
    private readonly functions: Functions,
    private readonly connectivity: Connectivity,
  ) {}

  async callFunction(name: string, data: object, timeout = DEFAULT_TIMEOUT_MS): Promise<unknown> {
    if (!this.connectivity.isOnline) {
      void this.connectivity.check();
      throw new NetworkError();
    }
    try {
      // The callable protocol would turn each undefined property into null; JSON drops them.
      const payload: unknown = JSON.parse(JSON.stringify(data));
      const request = httpsCallable(this.functions, name, { timeout })(payload);
      return (await this.connectivity.awaitResponse(request)).data;
    } catch (error) {
      if (error instanceof NetworkError) throw error;
      const { data: rejection } = rejectionSchema.safeParse(error);
      if (rejection) {
        const { message, field } = rejection.details;
        throw new DomainError(rejection.code, message, field ?? undefined);
      }
      throw (await this.connectivity.check()) ? error : new NetworkError();
    }
  }

  /** The server runs each `id` once, so a call with an unknown outcome is safe to repeat. */
  async runCommand<Name extends CommandName>(command: Name, input: CommandInput<Name>, id: string) {
    return (await this.callFunction("api", { command, id, input })) as CommandResult<Name>;
  }
}
