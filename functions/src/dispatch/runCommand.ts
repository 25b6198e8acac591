import { addDays } from "date-fns/addDays";
import { z } from "zod";

import { COMMAND_NAMES, COMMANDS } from "@domain/commands";
import type { CommandDefinition } from "@domain/common/command";
import { DomainError, parseInput } from "@domain/common/errors";
import { getMemberPath } from "@domain/common/paths";
import { idSchema } from "@domain/common/schemas";
import { LIMITS } from "@domain/limits";
import { memberSchema } from "@domain/members/member";

import {
  requireActiveMember,
  requireCaller,
  requireValidSignIn,
  type Caller,
} from "../core/caller";
import type { SignedInContext } from "../core/handlers";
import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";
import { COMMAND_HANDLERS } from "./registry";

const requestSchema = z.object({
  command: z.enum(COMMAND_NAMES, "That action isn't available. Update the app and try again."),
  id: idSchema,
  input: z.unknown().optional(),
});

/** `users/{uid}/receipts/{id}`: the result of a committed command, kept to answer replays. */
const receiptSchema = z.object({ command: z.string(), result: z.unknown() });

type UntypedHandler = (context: Server | SignedInContext, input: unknown) => unknown;

/** The `api` function: validates a command and runs it once per `id`, in one transaction. */
export async function runCommand(
  server: Server,
  optionalCaller: Caller | null,
  data: unknown,
): Promise<unknown> {
  const { command, id, input: rawInput } = parseInput(requestSchema, data);
  const definition: CommandDefinition = COMMANDS[command];
  const handler = COMMAND_HANDLERS[command] as UntypedHandler;
  const input = parseInput(definition.input, rawInput ?? {});
  if (definition.access === "public") return handler(server, input);

  const caller = requireCaller(optionalCaller);
  const memberPath = getMemberPath(caller.uid);
  const receiptPath = `${memberPath}/receipts/${id}`;

  return runTransaction(server, async (context) => {
    const { transaction, now } = context;
    const [member, receipt] = await Promise.all([
      transaction.get(memberPath, memberSchema),
      transaction.get(receiptPath, receiptSchema),
    ]);
    requireValidSignIn(caller, member);
    if (definition.access !== "signedIn") requireActiveMember(member);
    if (receipt?.command === command) return receipt.result;
    if (receipt) throw new DomainError("already-exists", "That id was used for another action.");

    const result = await handler({ ...context, caller, member }, input);
    const expiresAt = addDays(now, LIMITS.receiptRetentionDays);
    transaction.create(receiptPath, { command, result, expiresAt });
    return result;
  });
}
