import { useMutation } from "@tanstack/react-query";

import { LIMITS } from "@domain/limits";
import { resetConfirmationSchema } from "@domain/members/credentials";

import { AuthForm } from "@/components/account/AuthForm";
import { NEW_PASSWORD_FIELD_PROPS, NEXT_KEY_PROPS } from "@/components/account/fieldProps";
import { FillerIllustration } from "@/components/art/FillerIllustration";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { usePasswordReset } from "@/hooks/account/usePasswordReset";
import { useCountdown } from "@/hooks/useCountdown";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { showErrorToast, showToast } from "@/utils/toast";

import type { ScreenProps } from "../navigation/stack";

function ResendCodeButton({ email }: { email: string }) {
  const { requestResetCode } = usePasswordReset();
  const { remainingSeconds, restartCountdown } = useCountdown(LIMITS.resetCodeResendSeconds);
  const resendCode = useMutation({
    mutationFn: () => requestResetCode(email),
    onSuccess() {
      restartCountdown();
      showToast("Check your email again", { body: "Only the newest code works." });
    },
    onError: showErrorToast,
  });

  return (
    <Button
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds}s` : "Resend code"}
      variant="text"
      size="small"
      isDisabled={remainingSeconds > 0}
      isLoading={resendCode.isPending}
      onPress={resendCode.mutate}
      className="-my-1.5 -mr-3"
    />
  );
}

export function NewPasswordScreen({ navigation, route }: ScreenProps<"NewPassword">) {
  const { email } = route.params;
  const { confirmReset } = usePasswordReset();
  const { control, setFocus, submit, isSubmitting, submitError } = useSchemaForm({
    schema: resetConfirmationSchema,
    defaultValues: { email, code: "", newPassword: "" },
    async onSubmit(confirmation) {
      await confirmReset(confirmation);
      showToast("Password changed", { body: "Sign in with your new password." });
      navigation.popTo("SignIn", { email });
    },
  });

  return (
    <AuthForm
      step={2}
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way. It works for ${LIMITS.resetCodeExpiryMinutes} minutes.`}
      action={{ label: "Change password", onPress: submit, isLoading: isSubmitting }}
      error={submitError}
    >
      <FormField
        {...NEXT_KEY_PROPS}
        control={control}
        name="code"
        label="Code"
        labelAccessory={<ResendCodeButton email={email} />}
        placeholder={`${LIMITS.resetCodeLength} digits`}
        hint="Not in your inbox? Check your spam."
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <FormField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submit}
      />
      <FillerIllustration name="mail" />
    </AuthForm>
  );
}
