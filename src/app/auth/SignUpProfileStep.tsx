import type { PropsWithChildren } from "react";

import { AuthForm } from "@/components/account/AuthForm";
import {
  DISPLAY_NAME_FIELD_PROPS,
  HOME_ADDRESS_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from "@/components/account/fieldProps";
import { FillerIllustration } from "@/components/art/FillerIllustration";
import { FormField } from "@/components/ui/FormField";
import type { SignUpState } from "@/hooks/account/useSignUp";

export function SignUpProfileStep({
  signUp,
  children,
}: PropsWithChildren<{ signUp: SignUpState }>) {
  const { control, setFocus, submit, isSubmitting, submitError } = signUp.profileForm;

  return (
    <AuthForm
      step={1}
      title={signUp.isResuming ? "Finish signing up" : "Hello, neighbor"}
      subtitle="Tell us where to look for tools."
      action={{ label: "Continue", onPress: submit, isLoading: isSubmitting }}
      error={submitError}
    >
      <FormField
        {...DISPLAY_NAME_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="displayName"
        onSubmitEditing={() => setFocus("homeAddress")}
      />
      <FormField
        {...HOME_ADDRESS_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="homeAddress"
        onSubmitEditing={() => setFocus("inviteCode")}
      />
      <FormField
        control={control}
        name="inviteCode"
        label="Invite code (optional)"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FillerIllustration name="discover" />
      {children}
    </AuthForm>
  );
}
