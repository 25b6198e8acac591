import { openURL } from "expo-linking";

import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { useAppSettings } from "@/hooks/useAppSettings";
import { showToast } from "@/utils/toast";

export function SupportRow() {
  const { supportEmail } = useAppSettings();

  function composeMail() {
    openURL(`mailto:${supportEmail}`).catch(() =>
      showToast("No mail app found", { body: `Write to ${supportEmail}.`, tone: "info" }),
    );
  }

  return (
    <ListRow
      title="Contact support"
      subtitle={supportEmail}
      leading={<IconCircle icon="help-buoy-outline" />}
      onPress={composeMail}
    />
  );
}
