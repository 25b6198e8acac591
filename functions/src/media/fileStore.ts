import type { Firestore } from "firebase-admin/firestore";

/** Durable storage for binary content. */
export interface FileStore {
  write(key: string, content: Buffer): Promise<void>;
  /** Resolves to undefined when `key` does not exist. */
  read(key: string): Promise<Buffer | undefined>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}

/** Stores each file in one `files/{key}` document, so `content` must be under 1 MiB. */
export function createFirestoreFileStore(db: Firestore): FileStore {
  const files = db.collection("files");
  return {
    async write(key, content) {
      await files.doc(key).set({ content });
    },
    async read(key) {
      const snapshot = await files.doc(key).get();
      return snapshot.get("content") as Buffer | undefined;
    },
    async delete(key) {
      await files.doc(key).delete();
    },
  };
}
