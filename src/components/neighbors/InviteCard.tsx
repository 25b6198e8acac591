import type { Ref } from "react";
import { View } from "react-native";

import { Illustration } from "../art/Illustration";
import { Wordmark } from "../art/Wordmark";
import { Text } from "../ui/Text";
import { QrCode } from "./QrCode";

const QR_CODE_SIZE = 132;

interface InviteCardProps {
  ref: Ref<View>;
  inviterName: string;
  inviteCode: string;
  /** The QR code's content. An app link would open nothing on a phone that lacks the app. */
  installUrl: string;
}

export function InviteCard({ ref, inviterName, inviteCode, installUrl }: InviteCardProps) {
  return (
    <View
      ref={ref}
      collapsable={false}
      className="items-center gap-4 rounded-3xl bg-primary-soft p-5"
    >
      <Wordmark />
      <View className="gap-1 self-stretch">
        <Text role="heading" variant="bar" className="text-center">
          Borrow tools from your neighbors, for free
        </Text>
        <Text variant="small" className="text-center">
          {inviterName} invited you to join.
        </Text>
      </View>
      <View
        accessible
        role="group"
        aria-label={`Invite code ${[...inviteCode].join(" ")}`}
        className="items-center self-stretch rounded-2xl border border-dashed border-outline bg-surface py-2"
      >
        <Text variant="caption" color="muted">
          Invite code
        </Text>
        <Text selectable variant="title" maxFontSizeMultiplier={1.3} className="tracking-[3px]">
          {inviteCode}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Illustration name="invite" width={104} />
        <View
          accessible
          role="img"
          aria-label="QR code to get the app"
          className="overflow-hidden rounded-xl"
        >
          <QrCode content={installUrl} size={QR_CODE_SIZE} />
        </View>
      </View>
      <Text variant="caption" className="self-stretch text-center">
        Scan to get the app, or visit{"\n"}
        {installUrl.replace("https://", "")}
      </Text>
    </View>
  );
}
