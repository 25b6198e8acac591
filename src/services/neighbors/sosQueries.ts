import { uniqBy } from "es-toolkit";
import { collection, orderBy, query, where } from "firebase/firestore";

import { threadSchema } from "@domain/chat/thread";
import { getNoticesPath } from "@domain/common/paths";
import {
  getSosNoticePath,
  getSosPath,
  SOS_COLLECTION,
  sosNoticeSchema,
  sosSchema,
} from "@domain/sos/sos";

import { createCollectionQuery, createDocumentQuery } from "../core/dataQuery";
import type { OfflineCache } from "../core/offlineCache";

const RECENT_SOS_MAX_COUNT = 3;
const OPEN_NOTICES_KEY = "sos/nearby";

export function createSosQuery(sosId: string) {
  return createDocumentQuery(getSosPath(sosId), sosSchema);
}

export function createSosNoticeQuery(sosId: string, uid: string) {
  return createDocumentQuery(getSosNoticePath(sosId, uid), sosNoticeSchema);
}

export function createRecentSosQuery(uid: string) {
  return createCollectionQuery({
    key: "sos/recent",
    schema: sosSchema,
    maxCount: RECENT_SOS_MAX_COUNT,
    buildQuery: (db) =>
      query(
        collection(db, SOS_COLLECTION),
        where("authorId", "==", uid),
        orderBy("createdAt", "desc"),
      ),
  });
}

/** Latest expiry first, so notices that the schedule has yet to expire displace no open one. */
export function createOpenSosNoticesQuery(uid: string, maxCount: number) {
  return createCollectionQuery({
    key: OPEN_NOTICES_KEY,
    schema: sosNoticeSchema,
    maxCount,
    buildQuery: (db) =>
      query(
        collection(db, getNoticesPath(uid)),
        where("sos.isOpen", "==", true),
        orderBy("sos.expiresAt", "desc"),
      ),
  });
}

/** The notices in the cached pages of every size. */
export function readCachedSosNotices(offlineCache: OfflineCache) {
  const notices = offlineCache.readAll(OPEN_NOTICES_KEY, sosNoticeSchema.array()).flat();
  return uniqBy(notices, ({ id }) => id);
}

/** Ordering by the last message also omits the threads that have none. */
export function createSosThreadsQuery(sosId: string, uid: string, maxCount: number) {
  return createCollectionQuery({
    key: `sos/threads/${sosId}`,
    schema: threadSchema,
    maxCount,
    buildQuery: (db) =>
      query(
        collection(db, "threads"),
        where("participantIds", "array-contains", uid),
        where("sos.id", "==", sosId),
        orderBy("lastMessage.sentAt", "desc"),
      ),
  });
}
