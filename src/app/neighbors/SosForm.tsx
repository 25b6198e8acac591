import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { View } from "react-native";

import { formatDistance } from "@domain/common/geo";
import { formatCount } from "@domain/common/text";
import { LIMITS } from "@domain/limits";

import { NEXT_KEY_PROPS } from "@/components/account/fieldProps";
import { Illustration } from "@/components/art/Illustration";
import { EmergencyBanner } from "@/components/neighbors/EmergencyBanner";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { FormField } from "@/components/ui/FormField";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSosForm } from "@/hooks/neighbors/useSosForm";
import { usePreferences } from "@/hooks/usePreferences";

import { PastSosList } from "./PastSosList";

const HOUR_OPTIONS = [1, 2, 4, 8, 12, LIMITS.sosMaxHours].map((hours) => ({
  value: hours,
  label: formatCount(hours, "hour"),
}));

export function SosForm({ header, initialTitle }: { header: ReactNode; initialTitle: string }) {
  const { control, setFocus, submit, isSubmitting, submitError } = useSosForm(initialTitle);
  const { preferences } = usePreferences();
  const radius = formatDistance(LIMITS.sosRadiusKm, preferences.distanceUnit);

  return (
    <Screen
      contentClassName="gap-4 p-4"
      action={{ label: "Send SOS", icon: "megaphone", isLoading: isSubmitting, onPress: submit }}
      error={submitError}
    >
      {header}
      <View className="flex-row items-center gap-3">
        <Illustration name="sos" width={96} />
        <Text variant="small" color="muted" className="flex-1">
          Everyone within {radius} hears from you once. Your address stays private.
        </Text>
      </View>
      <EmergencyBanner />
      <FormField
        {...NEXT_KEY_PROPS}
        control={control}
        name="title"
        label="What do you need?"
        placeholder="A wet vacuum, tonight"
        characterLimit={LIMITS.sosTitleMaxLength}
        onSubmitEditing={() => setFocus("details")}
      />
      <FormField
        control={control}
        name="details"
        label="Details (optional)"
        placeholder="What's the job, and when do you need help?"
        characterLimit={LIMITS.sosDetailsMaxLength}
        multiline
      />
      <Controller
        control={control}
        name="hours"
        render={({ field }) => (
          <ChipGroup
            label="Keep it open for"
            options={HOUR_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <PastSosList />
    </Screen>
  );
}
