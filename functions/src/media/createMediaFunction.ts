import { onRequest } from "firebase-functions/https";

import type { Server } from "../core/server";
import { handleMediaRequest } from "./handleMediaRequest";

export function createMediaFunction(getServer: () => Server) {
  // Any origin may call it, since it authenticates by bearer token and never by cookie.
  return onRequest({ cors: true, memory: "1GiB", concurrency: 40 }, (request, response) =>
    handleMediaRequest(getServer(), request, response),
  );
}
