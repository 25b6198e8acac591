import { LIMITS } from "@domain/limits";
import { resetRequestSchema } from "@domain/members/credentials";

import { AuthForm } from "@/components/account/AuthForm";
import { EMAIL_FIELD_PROPS } from "@/components/account/fieldProps";
import { FillerIllustration } from "@/components/art/FillerIllustration";
import { FormField } from "@/components/ui/FormField";
import { usePasswordReset } from "@/hooks/account/usePasswordReset";
import { useSchemaForm } from "@/hooks/useSchemaForm";

import type { ScreenProps } from "../navigation/stack";

export function ResetPasswordScreen({ navigation, route }: ScreenProps<"ResetPassword">) {
  const { requestResetCode } = usePasswordReset();
  const { control, submit, isSubmitting, submitError } = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requestResetCode(email);
      navigation.navigate("NewPassword", { email });
    },
  });

  return (
    <AuthForm
      step={1}
      title="Reset password"
      subtitle={`We'll email you a ${LIMITS.resetCodeLength}-digit code.`}
      action={{ label: "Send code", onPress: submit, isLoading: isSubmitting }}
      error={submitError}
    >
      <FormField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FillerIllustration name="mail" />
    </AuthForm>
  );
}
