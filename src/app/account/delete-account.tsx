import { View } from "react-native";

import { signInSchema } from "@domain/members/credentials";
import { FORMER_MEMBER_NAME } from "@domain/members/member";

import { PASSWORD_FIELD_PROPS } from "@/components/account/fieldProps";
import { RowGroup } from "@/components/account/RowGroup";
import { FormField } from "@/components/ui/FormField";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useDeleteAccount } from "@/hooks/account/useDeleteAccount";
import { useSchemaForm } from "@/hooks/useSchemaForm";

const deletionFormSchema = signInSchema.pick({ password: true });

export function DeleteAccountScreen() {
  const deleteAccount = useDeleteAccount();
  const { control, submit, isSubmitting, submitError } = useSchemaForm({
    schema: deletionFormSchema,
    defaultValues: { password: "" },
    onSubmit: ({ password }) => deleteAccount(password),
  });

  return (
    <Screen
      action={{
        label: "Delete my account",
        variant: "danger",
        isLoading: isSubmitting,
        onPress: submit,
      }}
      error={submitError}
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          This is permanent
        </Text>
        <Text color="muted">Finish any loan in progress first.</Text>
      </View>
      <RowGroup>
        <ListRow
          title="Removed"
          subtitle="Your sign-in, email, address, tools and their photos."
          leading={<IconCircle icon="trash-outline" tone="danger" />}
        />
        <ListRow
          title="Called off"
          subtitle="Your open requests, upcoming loans and SOS."
          leading={<IconCircle icon="close-circle-outline" tone="warning" />}
        />
        <ListRow
          title="Kept for your neighbors"
          subtitle={`Past loans, chats and reviews, under the name “${FORMER_MEMBER_NAME}”.`}
          leading={<IconCircle icon="people-outline" tone="neutral" />}
        />
      </RowGroup>
      <FormField
        {...PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        hint="So we know it's you."
        returnKeyType="done"
      />
    </Screen>
  );
}
