import type { DocumentSnapshot, Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { z } from "zod";

const DEFAULT_PAGE_SIZE = 200;

export function parseDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Yields the results of `query` in non-empty pages of at most `pageSize` documents. */
export async function* iteratePages(
  query: Query,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
