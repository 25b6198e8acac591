import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";

import { LIMITS } from "@domain/limits";
import { suggestionSchema, type Suggestion } from "@domain/photos/suggestion";

import type { Api } from "../core/api";

const TIMEOUT_MS = secondsToMilliseconds(LIMITS.suggestionTimeoutSeconds);

export async function suggestFromPhoto(api: Api, photoUrl: string): Promise<Suggestion> {
  return suggestionSchema.parse(
    await api.callFunction("suggestFromPhoto", { photoUrl }, TIMEOUT_MS),
  );
}
