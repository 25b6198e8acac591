import { Controller } from "react-hook-form";
import { View } from "react-native";

import { formatDateRange } from "@domain/common/dates";
import { LIMITS } from "@domain/limits";
import { loanCommands } from "@domain/loans/commands";
import type { Loan } from "@domain/loans/loan";

import { StarPicker } from "@/components/loans/StarPicker";
import { Avatar } from "@/components/ui/Avatar";
import { FormField } from "@/components/ui/FormField";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useCommand } from "@/hooks/useCommand";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { showToast } from "@/utils/toast";

import { DiscardChangesGuard } from "../navigation/DiscardChangesGuard";
import { useAppNavigation, type ScreenProps } from "../navigation/stack";
import { LoanLoader } from "./LoanLoader";

const REVIEW_PLACEHOLDERS = {
  lender: "Was the tool as described? Was pickup easy?",
  borrower: "Did the tool come back on time and in good shape?",
};

function RatingForm({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  const { otherParty } = useLoanViewer(loan);
  const rateLoan = useCommand("rateLoan");
  const form = useSchemaForm({
    schema: loanCommands.rateLoan.input,
    defaultValues: { loanId: loan.id, stars: 0, text: "" },
    async onSubmit(input) {
      await rateLoan.mutateAsync(input);
      showToast("Thanks for your rating");
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Screen
      action={{ label: "Submit rating", isLoading: form.isSubmitting, onPress: form.submit }}
      error={form.submitError}
    >
      <View className="items-center gap-1 pt-2">
        <Avatar name={otherParty.name} size="large" />
        <Text role="heading" variant="bar" className="mt-2 text-center">
          How was {otherParty.name} as a {otherParty.role}?
        </Text>
        <Text variant="small" color="muted" className="text-center">
          {loan.toolName} · {formatDateRange(loan)}
        </Text>
      </View>
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarPicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormField
        control={form.control}
        name="text"
        label="Review (optional)"
        placeholder={REVIEW_PLACEHOLDERS[otherParty.role]}
        hint="Your rating appears on their profile and can't be changed later."
        characterLimit={LIMITS.reviewMaxLength}
        multiline
      />
      <DiscardChangesGuard
        hasChanges={Boolean(form.formState.dirtyFields.text) && !form.isSubmitting}
      />
    </Screen>
  );
}

export function RateScreen({ route }: ScreenProps<"Rate">) {
  return (
    <LoanLoader loanId={route.params.loanId}>{(loan) => <RatingForm loan={loan} />}</LoanLoader>
  );
}
