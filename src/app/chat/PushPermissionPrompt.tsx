import { View } from "react-native";
import { z } from "zod";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { usePushPermission } from "@/hooks/notices/usePushPermission";
import { useAdapters } from "@/hooks/useAdapters";
import { useStoredState } from "@/hooks/useStoredState";

/** Offers pushes, with a `reason` that fits the screen, until the member has answered once. */
export function PushPermissionPrompt({
  reason,
  className,
}: {
  reason: string;
  className?: string;
}) {
  const { status, requestPermission } = usePushPermission();
  const [isAnswered, setIsAnswered] = useStoredState("isPushPromptAnswered", z.boolean());
  if (status !== "undetermined" || isAnswered) return null;

  async function acceptPrompt() {
    setIsAnswered(true);
    await requestPermission();
  }

  return (
    <View className={className}>
      <Banner icon="notifications" message={reason}>
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button label="Not now" variant="text" size="small" onPress={() => setIsAnswered(true)} />
          <Button label="Notify me" variant="outline" size="small" onPress={acceptPrompt} />
        </View>
      </Banner>
    </View>
  );
}

/** For Settings: shows for as long as the phone does not allow pushes. */
export function PushDisabledBanner() {
  const { systemSettings } = useAdapters();
  const { status, requestPermission } = usePushPermission();
  if (status === undefined || status === "granted") return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Notifications are off on this phone"
      message="You won't hear about requests or messages while the app is closed."
    >
      {status === "denied" ? (
        <Button
          label="Open phone settings"
          variant="outline"
          size="small"
          onPress={systemSettings.open}
        />
      ) : (
        <Button
          label="Turn on notifications"
          variant="outline"
          size="small"
          onPress={requestPermission}
        />
      )}
    </Banner>
  );
}
