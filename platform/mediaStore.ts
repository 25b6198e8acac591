import { z } from "zod";

import type { MediaStore } from "@/types/adapters";
import { DomainError, domainErrorCodeSchema } from "@domain/common/errors";

import { callFunction, type FunctionsConnection } from "./callFunction";
import type { HttpResponse } from "./sendRequest";

const uploadBodySchema = z.object({ url: z.string() });
const errorBodySchema = z.object({
  error: z.object({ code: domainErrorCodeSchema, message: z.string() }),
});

function assertSuccess({ status, body }: HttpResponse): void {
  if (status >= 200 && status < 300) return;
  const error = errorBodySchema.safeParse(body).data?.error;
  if (status < 500 && error) throw new DomainError(error.code, error.message);
  throw new Error(`The media function responded with HTTP status ${status}.`);
}

export function createMediaStore(
  connection: FunctionsConnection,
  readFile: (uri: string) => Promise<ArrayBuffer>,
): MediaStore {
  return {
    async upload(localUri, path, options) {
      const response = await callFunction(connection, `media?path=${encodeURIComponent(path)}`, {
        ...options,
        method: "POST",
        headers: { "Content-Type": "application/octet-stream" },
        body: await readFile(localUri),
      });
      assertSuccess(response);
      return uploadBodySchema.parse(response.body).url;
    },

    async remove(url) {
      const path = `media?url=${encodeURIComponent(url)}`;
      assertSuccess(await callFunction(connection, path, { method: "DELETE" }));
    },
  };
}
