import { useState } from "react";
import { View } from "react-native";

import type { Member } from "@domain/members/member";

import { Dialog } from "@/components/ui/Dialog";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsBlocked } from "@/hooks/neighbors/useIsBlocked";
import { useCommand } from "@/hooks/useCommand";
import { showToast } from "@/utils/toast";

const BLOCK_ACTION = {
  command: "blockMember",
  label: "Block",
  variant: "danger",
  resultLabel: "Blocked",
  message: "We won't tell them.",
  effects: [
    { icon: "chatbubble-outline", text: "You won't get each other's messages, requests or SOS." },
    { icon: "eye-off-outline", text: "You won't see their tools." },
    {
      icon: "calendar-outline",
      text: "Upcoming loans are cancelled. One in progress can be finished.",
    },
  ],
} as const;

const UNBLOCK_ACTION = {
  command: "unblockMember",
  label: "Unblock",
  variant: "primary",
  resultLabel: "Unblocked",
  message: "You'll see their tools again, and they can send you messages, requests and SOS.",
  effects: [],
} as const;

interface BlockDialogProps {
  member: Pick<Member, "id" | "displayName">;
  onClose: () => void;
}

/** While mounted, asks to block `member`, or to unblock them if they were blocked at mount. */
export function BlockDialog({ member, onClose }: BlockDialogProps) {
  const isBlocked = useIsBlocked(member.id);
  const [action] = useState(isBlocked ? UNBLOCK_ACTION : BLOCK_ACTION);
  const { mutate, isPending, errorMessage } = useCommand(action.command);

  function announceResult() {
    showToast(`${action.resultLabel} ${member.displayName}`);
    onClose();
  }

  return (
    <Dialog
      isVisible
      title={`${action.label} ${member.displayName}?`}
      message={action.message}
      action={{
        label: action.label,
        variant: action.variant,
        isLoading: isPending,
        onPress: () => mutate({ memberId: member.id }, { onSuccess: announceResult }),
      }}
      error={errorMessage}
      onClose={onClose}
    >
      {action.effects.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-3">
          <Icon isInline name={icon} color="muted" />
          <Text variant="small" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}
