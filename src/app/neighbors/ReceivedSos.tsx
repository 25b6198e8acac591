import { formatDistance } from "@domain/common/geo";
import { isSosNoticeOpen, type SosNotice } from "@domain/sos/sos";

import { FillerIllustration } from "@/components/art/FillerIllustration";
import { EmergencyBanner } from "@/components/neighbors/EmergencyBanner";
import { SosCard } from "@/components/neighbors/SosCard";
import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useMarkNoticeRead } from "@/hooks/notices/useNotices";
import { useCommand } from "@/hooks/useCommand";
import { usePreferences } from "@/hooks/usePreferences";
import { showErrorToast } from "@/utils/toast";

import { useAppNavigation } from "../navigation/stack";

/** A recipient's view of a request. */
export function ReceivedSos({ notice, now }: { notice: SosNotice; now: Date }) {
  const navigation = useAppNavigation();
  const { sos, createdAt } = notice;
  const { preferences } = usePreferences();
  const replyToSos = useCommand("replyToSos", { onError: showErrorToast });
  const isOpen = isSosNoticeOpen(notice, now);
  useMarkNoticeRead(notice);

  function openChat({ threadId }: { threadId: string }) {
    navigation.navigate("Chat", { collection: "threads", conversationId: threadId });
  }

  return (
    <Screen
      contentClassName="gap-3 p-4"
      footer={
        isOpen ? (
          <>
            <Button
              label="Offer help"
              icon="chatbubble"
              isLoading={replyToSos.isPending}
              onPress={() => replyToSos.mutate({ sosId: sos.id }, { onSuccess: openChat })}
            />
            <Text variant="caption" color="muted" className="text-center">
              Opens a chat that only you two can see.
            </Text>
          </>
        ) : (
          <Banner title="This SOS has ended" message="Thanks for checking on your neighbor." />
        )
      }
    >
      <ListRow
        title={sos.authorName}
        subtitle={`About ${formatDistance(sos.distanceKm, preferences.distanceUnit)} away`}
        leading={<Avatar name={sos.authorName} />}
        onPress={() => navigation.navigate("Member", { memberId: sos.authorId })}
      />
      <SosCard sos={{ ...sos, createdAt }} status={isOpen ? "open" : "ended"} now={now} />
      {isOpen && <EmergencyBanner />}
      <FillerIllustration name="sos" />
    </Screen>
  );
}
