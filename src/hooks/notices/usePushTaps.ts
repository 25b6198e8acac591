import { useLinkTo } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { createLink } from "@domain/common/links";

import { useSession } from "@/context/SessionContext";
import { useAdapters } from "@/hooks/useAdapters";
import { useIsNavigationReady } from "@/hooks/useIsNavigationReady";
import type { PushTap } from "@/types/adapters";

import { useOpenNotice } from "./useNotices";

/** Opens the screen of each tapped push that was sent to the signed-in member. */
export function usePushTaps(): void {
  const { push } = useAdapters();
  const { uid } = useSession();
  const linkTo = useLinkTo();
  const openNotice = useOpenNotice();
  const isNavigationReady = useIsNavigationReady();

  const handleTap = useEffectEvent(({ link, noticeId, recipientId }: PushTap) => {
    if (recipientId !== uid) return;
    // A message's push has no notice to mark as read.
    if (link.startsWith(createLink("chat"))) linkTo(link);
    else openNotice({ id: noticeId, link, isRead: false });
  });

  useEffect(() => {
    if (isNavigationReady) return push.subscribeToTaps((tap) => handleTap(tap));
  }, [push, isNavigationReady]);
}
