import { Controller } from "react-hook-form";

import { LIMITS } from "@domain/limits";
import { REPORT_CATEGORIES } from "@domain/safety/report";

import { ReasonPicker } from "@/components/neighbors/ReasonPicker";
import { FormField } from "@/components/ui/FormField";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { useReportForm } from "@/hooks/neighbors/useReportForm";

import { DiscardChangesGuard } from "../navigation/DiscardChangesGuard";
import type { ScreenProps } from "../navigation/stack";
import { ReportResult } from "./ReportResult";

export function ReportScreen({ route: { params: target } }: ScreenProps<"Report">) {
  const { control, submit, isSubmitting, isDirty, submitError, outcome } = useReportForm(target);
  if (outcome) return <ReportResult outcome={outcome} target={target} />;

  return (
    <Screen
      contentClassName="gap-4 p-4"
      action={{ label: "Send report", isLoading: isSubmitting, onPress: submit }}
      error={submitError}
    >
      <ListRow
        title={target.targetName}
        subtitle="Only our team sees your report."
        leading={<IconCircle icon="flag" tone="danger" />}
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <ReasonPicker
            reasons={REPORT_CATEGORIES[target.targetType]}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="details"
        label="Details"
        placeholder="What happened, and when?"
        hint="Optional, unless you chose “Something else”. If anyone is in danger, call 911."
        characterLimit={LIMITS.reportDetailsMaxLength}
        multiline
      />
      <DiscardChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
