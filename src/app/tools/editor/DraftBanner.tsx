import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

export function DraftBanner({ onDiscard }: { onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-info-soft py-1 pl-3.5 pr-1">
      <Icon name="document-text" size={20} color="info" />
      <Text variant="label" color="info" className="flex-1">
        We kept your draft
      </Text>
      <Button
        label="Discard"
        accessibilityLabel="Discard draft"
        variant="dangerText"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title="Discard this draft?"
        message="The photos and details you added will be removed."
        action={{ label: "Discard", variant: "danger", onPress: discardDraft }}
        cancelLabel="Keep editing"
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
