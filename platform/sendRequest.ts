import { AbortError, debounce } from "es-toolkit";

import type { UploadOptions } from "@/types/adapters";
import { NetworkError } from "@/utils/networkError";

/** The longest time without progress. It has to cover a function's cold start. */
const IDLE_TIMEOUT_MS = 30_000;

export interface HttpRequest extends UploadOptions {
  method: "POST" | "DELETE";
  headers?: Record<string, string>;
  body?: ArrayBuffer | string;
}

export interface HttpResponse {
  status: number;
  /** The parsed JSON body, or null when the body is not JSON. */
  body: unknown;
}

/**
 * Sends `request` with XMLHttpRequest, since `fetch` reports no upload progress. Rejects with a
 * `NetworkError` when no response arrives, and with an `AbortError` when `signal` aborts.
 */
export function sendRequest(url: string, request: HttpRequest): Promise<HttpResponse> {
  const { method, headers = {}, body, onProgress, signal } = request;
  if (signal?.aborted) return Promise.reject(new AbortError());

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const abortRequest = () => xhr.abort();
    const restartIdleTimeout = debounce(abortRequest, IDLE_TIMEOUT_MS);

    xhr.upload.addEventListener("progress", ({ loaded, total }) => {
      restartIdleTimeout();
      if (total > 0) onProgress?.(loaded / total);
    });
    xhr.addEventListener("load", () => resolve({ status: xhr.status, body: xhr.response }));
    // `loadend` follows every outcome. After `load`, the promise is already resolved.
    xhr.addEventListener("loadend", () => {
      restartIdleTimeout.cancel();
      signal?.removeEventListener("abort", abortRequest);
      reject(signal?.aborted ? new AbortError() : new NetworkError());
    });
    signal?.addEventListener("abort", abortRequest);

    xhr.open(method, url);
    xhr.responseType = "json";
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    restartIdleTimeout();
    xhr.send(body);
  });
}
