import { useWatch } from "react-hook-form";

import { memberCommands } from "@domain/members/commands";

import { DISPLAY_NAME_FIELD_PROPS } from "@/components/account/fieldProps";
import { ProfileHeader } from "@/components/account/ProfileHeader";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { useCommand } from "@/hooks/useCommand";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { showToast } from "@/utils/toast";

import { EditForm } from "./EditForm";

export function EditNameScreen() {
  const { member } = useCurrentMember();
  const updateDisplayName = useCommand("updateDisplayName");
  const { control, submit, isSubmitting, isDirty, submitError } = useSchemaForm({
    schema: memberCommands.updateDisplayName.input,
    defaultValues: { displayName: member.displayName },
    async onSubmit(input) {
      await updateDisplayName.mutateAsync(input);
      showToast("Name saved");
    },
  });
  const typedName = useWatch({ control, name: "displayName" }).trim();

  return (
    <EditForm
      action={{ label: "Save", onPress: submit, isLoading: isSubmitting }}
      error={submitError}
      hasChanges={isDirty}
      isSaved={updateDisplayName.isSuccess}
    >
      <FormField
        {...DISPLAY_NAME_FIELD_PROPS}
        control={control}
        name="displayName"
        hint="Neighbors see this name on your tools, loans, chats and reviews."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={isDirty ? submit : undefined}
      />
      <Card aria-hidden>
        <ProfileHeader member={{ ...member, displayName: typedName || member.displayName }} />
      </Card>
    </EditForm>
  );
}
