import { z } from "zod";

import { NetworkError } from "@/utils/networkError";

import { sendRequest, type HttpRequest, type HttpResponse } from "./sendRequest";

export interface FunctionsConnection {
  functionsUrl: string;
  /** Resolves to the signed-in member's Firebase ID token, or to nothing for a visitor. */
  getIdToken: () => Promise<string | null | undefined>;
}

/** What Firebase Auth throws when an expired ID token cannot be refreshed offline. */
const tokenRefreshErrorSchema = z.object({ code: z.literal("auth/network-request-failed") });

/** Sends `request` as the signed-in member to `path`, a function's name with an optional query. */
export async function callFunction(
  { functionsUrl, getIdToken }: FunctionsConnection,
  path: string,
  request: HttpRequest,
): Promise<HttpResponse> {
  const idToken = await getIdToken().catch((error: unknown) => {
    throw tokenRefreshErrorSchema.safeParse(error).success ? new NetworkError() : error;
  });
  const headers = { ...request.headers, ...(idToken && { Authorization: `Bearer ${idToken}` }) };
  return sendRequest(`${functionsUrl}/${path}`, { ...request, headers });
}
