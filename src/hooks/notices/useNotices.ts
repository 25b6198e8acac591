import { useFocusEffect, useLinkTo } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import type { Notice } from "@domain/notices/notice";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import {
  createNoticesQuery,
  createUnreadNoticesQuery,
  markAllNoticesRead,
  markNoticeRead,
} from "@/services/notices/notices";
import { NetworkError } from "@/utils/networkError";
import { showErrorToast } from "@/utils/toast";

import { UNREAD_MAX_COUNT } from "./useUnread";

export function useNotices() {
  const { uid } = useSession();
  return usePagedQuery((maxCount) => createNoticesQuery(uid, maxCount));
}

/** Returns a function that opens a notice's screen and marks the notice as read. */
export function useOpenNotice() {
  const { firebase, reportError } = useServices();
  const { uid } = useSession();
  const linkTo = useLinkTo();
  return ({ id, link, isRead }: Pick<Notice, "id" | "link" | "isRead">) => {
    if (!isRead) markNoticeRead(firebase.db, uid, id).catch(reportError);
    linkTo(link);
  };
}

/** Marks a notice as read once the caller shows its content. */
export function useMarkNoticeRead({ id, isRead }: Notice): void {
  const { firebase, reportError } = useServices();
  const { uid } = useSession();
  useEffect(() => {
    if (!isRead) markNoticeRead(firebase.db, uid, id).catch(reportError);
  }, [firebase, reportError, uid, id, isRead]);
}

/** Marks the recent notices that lead to `link` as read whenever the caller's screen gains focus. */
export function useMarkLinkedNoticesRead(link: string): void {
  const { firebase, reportError } = useServices();
  const { uid, liveQueries } = useSession();

  useFocusEffect(
    useCallback(() => {
      const { data: notices = [] } = liveQueries.getState(
        createUnreadNoticesQuery(uid, UNREAD_MAX_COUNT),
      );
      for (const notice of notices) {
        if (notice.link === link) markNoticeRead(firebase.db, uid, notice.id).catch(reportError);
      }
    }, [firebase, reportError, uid, liveQueries, link]),
  );
}

export function useMarkAllNoticesRead() {
  const { connectivity, firebase } = useServices();
  const { uid } = useSession();
  return useMutation({
    async mutationFn() {
      if (!connectivity.isOnline) throw new NetworkError();
      await markAllNoticesRead(firebase.db, uid);
    },
    onError: showErrorToast,
  });
}
