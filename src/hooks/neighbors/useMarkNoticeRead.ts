import { useEffect } from "react";

import type { Notice } from "@domain/notices/notice";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { markNoticeRead } from "@/services/notices/notices";

/** Marks a notice as read once the caller shows its content. */
export function useMarkNoticeRead({ id, isRead }: Notice): void {
  const { firebase, reportError } = useServices();
  const { uid } = useSession();
  useEffect(() => {
    if (!isRead) markNoticeRead(firebase.db, uid, id).catch(reportError);
  }, [firebase, reportError, uid, id, isRead]);
}
