import { delay } from "es-toolkit";

import { DomainError } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";

import type { UploadOptions } from "@/types/adapters";
import { NetworkError } from "@/utils/networkError";

import type { Services } from "./services";

const RETRY_BASE_DELAY_MS = 300;

/**
 * Uploads a photo, retrying failures. Rejects with a `NetworkError` as soon as the phone is
 * offline, so time offline uses no retry, and with a `DomainError` otherwise.
 */
export async function uploadPhoto(
  { adapters, connectivity }: Services,
  localUri: string,
  path: string,
  options?: UploadOptions,
): Promise<string> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await adapters.mediaStore.upload(localUri, path, options);
    } catch (error) {
      if (error instanceof DomainError || options?.signal?.aborted) throw error;
      if (!(await connectivity.check())) throw new NetworkError();
    }
    if (retryCount === LIMITS.uploadRetryCount) {
      throw new DomainError("failed-precondition", "Photo not saved — retry");
    }
    await delay(RETRY_BASE_DELAY_MS * 2 ** retryCount);
  }
}
