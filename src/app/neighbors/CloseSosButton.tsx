import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { useCommand } from "@/hooks/useCommand";

export function CloseSosButton({ sosId }: { sosId: string }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate, reset, isPending, errorMessage } = useCommand("closeSos");

  function closeDialog() {
    setIsDialogOpen(false);
    reset();
  }

  return (
    <>
      <Button
        label="Close SOS"
        variant="outline"
        size="small"
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isVisible={isDialogOpen}
        title="Close your SOS?"
        message="Neighbors will stop seeing it. Your chats stay in Messages."
        action={{
          label: "Close it",
          isLoading: isPending,
          onPress: () => mutate({ sosId }, { onSuccess: closeDialog }),
        }}
        cancelLabel="Keep it open"
        error={errorMessage}
        onClose={closeDialog}
      />
    </>
  );
}
