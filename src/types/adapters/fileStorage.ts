/**
 * Files that survive a restart. Persist keys and not URIs: the iOS container path changes between
 * app updates. Both deletes succeed when the target is already gone.
 */
export interface FileStorage {
  /** Copies `sourceUri` into `directory`, a relative path such as `uid/outbox`. Returns its key. */
  saveFile: (sourceUri: string, directory: string) => Promise<string>;
  /** Rejects with a `not-found` `DomainError` when the file of `key` is gone. */
  getFileUri: (key: string) => Promise<string>;
  deleteFile: (key: string) => Promise<void>;
  /** Deletes `directory` with its subdirectories. */
  deleteDirectory: (directory: string) => Promise<void>;
}
