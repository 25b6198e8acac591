import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import type { View } from "react-native";

import { InviteCard } from "@/components/neighbors/InviteCard";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAdapters } from "@/hooks/useAdapters";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { createInviteMessage } from "@/utils/inviteMessage";
import { showErrorToast } from "@/utils/toast";

export function InviteScreen() {
  const { sharing } = useAdapters();
  const { installUrl } = useAppSettings();
  const { member, account } = useCurrentMember();
  const cardRef = useRef<View>(null);
  // Android rejects a second share while one is open, so the button is disabled meanwhile.
  const shareCard = useMutation({
    mutationFn: () => sharing.shareViewAsImage(cardRef),
    onError: showErrorToast,
  });

  function shareMessage() {
    sharing.shareText(createInviteMessage(account.inviteCode, installUrl)).catch(showErrorToast);
  }

  return (
    <Screen
      contentClassName="gap-3 p-4"
      action={{ label: "Share invite", icon: "share-outline", onPress: shareMessage }}
    >
      <Text variant="small" color="muted" className="text-center">
        More neighbors, more tools. We’ll tell you when someone joins with your code.
      </Text>
      <InviteCard
        ref={cardRef}
        inviterName={member.displayName}
        inviteCode={account.inviteCode}
        installUrl={installUrl}
      />
      <Button
        label="Share card as image"
        icon="image-outline"
        variant="outline"
        isLoading={shareCard.isPending}
        onPress={shareCard.mutate}
      />
    </Screen>
  );
}
