import { NoticeRow } from "@/components/chat/NoticeRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { useMarkAllNoticesRead, useNotices, useOpenNotice } from "@/hooks/notices/useNotices";
import { useUnreadCounts } from "@/hooks/notices/useUnread";
import { useNow } from "@/hooks/useNow";

import { BrowseToolsButton } from "../discovery/BrowseToolsButton";
import { PushPermissionPrompt } from "./PushPermissionPrompt";

export function NotificationsScreen() {
  const notices = useNotices();
  const now = useNow();
  const openNotice = useOpenNotice();
  const markAllRead = useMarkAllNoticesRead();
  const { noticeCount } = useUnreadCounts();

  return (
    <QueryList
      query={notices}
      keyExtractor={(notice) => notice.id}
      renderItem={({ item }) => (
        <NoticeRow notice={item} now={now} onPress={() => openNotice(item)} />
      )}
      ListHeaderComponent={
        <>
          <PushPermissionPrompt
            reason="Hear about requests and reminders while the app is closed."
            className="pb-2"
          />
          {notices.data && noticeCount > 0 && (
            <Button
              label="Mark all read"
              icon="checkmark-done"
              variant="text"
              size="small"
              isLoading={markAllRead.isPending}
              onPress={markAllRead.mutate}
              className="-mr-3 -mt-2 self-end"
            />
          )}
        </>
      }
      emptyState={
        <EmptyState
          illustration="notices"
          title="You're all caught up"
          message="Requests, reminders and calls for help from your neighbors will show up here."
        >
          <BrowseToolsButton />
        </EmptyState>
      }
    />
  );
}
