import { summarizeThread } from "@domain/chat/summary";
import { isSosNoticeOpen } from "@domain/sos/sos";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import {
  createOpenSosNoticesQuery,
  createRecentSosQuery,
  createSosNoticeQuery,
  createSosQuery,
  createSosThreadsQuery,
  readCachedSosNotices,
} from "@/services/neighbors/sosQueries";

const NEARBY_PAGE_SIZE = 10;

/** The member's own latest requests, newest first. */
export function useRecentSos() {
  return useLiveQuery(createRecentSosQuery(useSession().uid));
}

/** `data` is null unless the member is the author. Until it loads, the list's copy is used. */
export function useOwnSos(sosId: string) {
  const query = useLiveQuery(createSosQuery(sosId));
  const listedSos = useRecentSos().data?.find(({ id }) => id === sosId);
  return query.data === undefined ? { ...query, data: listedSos } : query;
}

/** `data` is null unless the member is a recipient. Until it loads, the list's copy is used. */
export function useSosNotice(sosId: string) {
  const { uid, offlineCache } = useSession();
  const query = useLiveQuery(createSosNoticeQuery(sosId, uid));
  if (query.data !== undefined) return query;
  return { ...query, data: readCachedSosNotices(offlineCache).find(({ sos }) => sos.id === sosId) };
}

/** The requests that the member received and that are still open at `now`. */
export function useNearbySos(now: Date, pageSize = NEARBY_PAGE_SIZE) {
  const { uid, offlineCache } = useSession();
  const query = usePagedQuery((maxCount) => createOpenSosNoticesQuery(uid, maxCount), pageSize);
  const notices = query.data ?? readCachedSosNotices(offlineCache);
  const openNotices = notices.filter((notice) => isSosNoticeOpen(notice, now));
  if (!query.data && openNotices.length === 0) return query;
  return { ...query, data: openNotices, status: "ready" as const };
}

export function useSosReplies(sosId: string) {
  const { uid } = useSession();
  const query = usePagedQuery((maxCount) => createSosThreadsQuery(sosId, uid, maxCount));
  return { ...query, data: query.data?.map((thread) => summarizeThread(thread, uid)) };
}
