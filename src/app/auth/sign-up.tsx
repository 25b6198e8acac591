import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { PromptLink } from "@/components/account/PromptLink";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useSignUp } from "@/hooks/account/useSignUp";
import { useAuthState } from "@/hooks/useCurrentMember";

import { DiscardChangesGuard } from "../navigation/DiscardChangesGuard";
import type { ScreenProps } from "../navigation/stack";
import { SignUpAccountStep } from "./SignUpAccountStep";
import { SignUpProfileStep } from "./SignUpProfileStep";

function SignOutLink() {
  const { signOut, isSigningOut } = useSignOut();
  return (
    <PromptLink prompt="Not you?" label="Sign out" isLoading={isSigningOut} onPress={signOut} />
  );
}

export function SignUpScreen({ navigation, route }: ScreenProps<"SignUp">) {
  const signUp = useSignUp();
  const { status } = useAuthState();
  const { step, setStep, profileForm, credentialsForm } = signUp;
  const { setValue } = profileForm;
  const inviteCode = route.params?.inviteCode;

  useEffect(() => {
    if (inviteCode) setValue("inviteCode", inviteCode);
  }, [inviteCode, setValue]);

  // The route outlives a sign-out, and must not show the previous user's draft.
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (status === "needsProfile" && !wasSignedIn) setWasSignedIn(true);
  const hasSignedOut = wasSignedIn && status === "signedOut";
  useEffect(() => {
    if (hasSignedOut) navigation.reset({ routes: [{ name: "Welcome" }] });
  }, [hasSignedOut, navigation]);

  usePreventRemove(step === "account", ({ data: { action } }) => {
    const isBackAction = action.type === "GO_BACK" || action.type === "POP";
    if (isBackAction) setStep("profile");
    else navigation.dispatch(action);
  });

  function openSignIn() {
    const email = credentialsForm.getValues("email");
    navigation.navigate("SignIn", email ? { email } : undefined, { pop: true });
  }

  if (hasSignedOut) return null;
  const Step = step === "profile" ? SignUpProfileStep : SignUpAccountStep;
  return (
    <Step signUp={signUp}>
      {status === "needsProfile" && !credentialsForm.isSubmitting ? (
        <SignOutLink />
      ) : (
        <PromptLink prompt="Already a member?" label="Sign in" onPress={openSignIn} />
      )}
      <DiscardChangesGuard hasChanges={step === "profile" && profileForm.isDirty} />
    </Step>
  );
}
