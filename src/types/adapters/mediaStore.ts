export interface UploadOptions {
  /** Receives the uploaded share of the file, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Each call makes one attempt. It rejects with a `DomainError` when the server refuses the request,
 * with a `NetworkError` when no response arrives, and with a plain `Error` otherwise.
 */
export interface MediaStore {
  /** Stores the photo at `localUri` under `path` and returns its URL. */
  upload: (localUri: string, path: string, options?: UploadOptions) => Promise<string>;
  remove: (url: string) => Promise<void>;
}
