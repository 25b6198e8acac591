import { useState } from "react";

import { formatCount } from "@domain/common/text";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useOutboxState } from "@/hooks/useOutbox";

import { useAppNavigation } from "../navigation/stack";

export function SignOutButton() {
  const navigation = useAppNavigation();
  const { signOut, isSigningOut } = useSignOut();
  const unsentCount = useOutboxState("items").length;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentItems = unsentCount > 0;

  function openOutbox() {
    setIsConfirming(false);
    navigation.navigate("Outbox");
  }

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title="Sign out?"
        message={
          hasUnsentItems
            ? `You'll lose ${formatCount(unsentCount, "unsent item")} if you sign out now.`
            : "Your tools, loans and chats will be here when you sign back in. Drafts on this phone are cleared."
        }
        action={{
          label: hasUnsentItems ? "Sign out anyway" : "Sign out",
          variant: hasUnsentItems ? "danger" : "primary",
          isLoading: isSigningOut,
          onPress: signOut,
        }}
        cancelLabel="Stay signed in"
        onClose={() => setIsConfirming(false)}
      >
        {hasUnsentItems && (
          <Button label="See unsent items" variant="outline" onPress={openOutbox} />
        )}
      </Dialog>
    </>
  );
}
