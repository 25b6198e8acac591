import { hasErrorCode } from "@/utils/errors";
import { NetworkError } from "@/utils/networkError";

import { sendRequest, type HttpRequest, type HttpResponse } from "./sendRequest";

export interface FunctionsConnection {
  functionsUrl: string;
  /** Resolves to the signed-in member's Firebase ID token, or to nothing for a visitor. */
  getIdToken: () => Promise<string | null | undefined>;
}

/** Sends `request` as the signed-in member to `path`, a function's name with an optional query. */
export async function callFunction(
  { functionsUrl, getIdToken }: FunctionsConnection,
  path: string,
  request: HttpRequest,
): Promise<HttpResponse> {
  const idToken = await getIdToken().catch((error: unknown) => {
    throw hasErrorCode(error, "auth/network-request-failed") ? new NetworkError() : error;
  });
  const headers = { ...request.headers, ...(idToken && { Authorization: `Bearer ${idToken}` }) };
  return sendRequest(`${functionsUrl}/${path}`, { ...request, headers });
}
