import { useState } from "react";

import type { Member } from "@domain/members/member";

import { Dialog } from "@/components/ui/Dialog";
import { useIsBlocked } from "@/hooks/neighbors/useIsBlocked";
import { useCommand } from "@/hooks/useCommand";
import { showToast } from "@/utils/toast";

const BLOCK_ACTION = {
  command: "blockMember",
  label: "Block",
  variant: "danger",
  resultLabel: "Blocked",
  message:
    "You won't get each other's messages, requests or SOS, and you won't see their tools. Loans that haven't started are cancelled; one in progress can still be finished. We won't tell them you blocked them.",
} as const;

const UNBLOCK_ACTION = {
  command: "unblockMember",
  label: "Unblock",
  variant: "primary",
  resultLabel: "Unblocked",
  message: "You'll see their tools again, and they can send you messages, requests and SOS.",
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
    />
  );
}
