import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AuthForm } from "@/components/account/AuthForm";
import {
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from "@/components/account/fieldProps";
import { HomeLocation } from "@/components/account/HomeLocation";
import { FillerIllustration } from "@/components/art/FillerIllustration";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { SignUpState } from "@/hooks/account/useSignUp";
import { useAdapters } from "@/hooks/useAdapters";

import { useAppNavigation } from "../navigation/stack";

function TermsNotice() {
  const navigation = useAppNavigation();
  return (
    <View>
      <Text variant="caption" color="muted" className="text-center">
        You must be 18+. By joining, you accept our
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button
          label="Terms of Use"
          variant="text"
          size="small"
          onPress={() => navigation.navigate("Terms")}
        />
        <Button
          label="Privacy Policy"
          variant="text"
          size="small"
          onPress={() => navigation.navigate("Privacy")}
        />
      </View>
    </View>
  );
}

export function SignUpAccountStep({
  signUp,
  children,
}: PropsWithChildren<{ signUp: SignUpState }>) {
  const adapters = useAdapters();
  const { home, isResuming, credentialsForm, resumeForm, setStep } = signUp;
  const { submit, isSubmitting, submitError } = isResuming ? resumeForm : credentialsForm;

  return (
    <AuthForm
      step={2}
      title="Almost there"
      subtitle={
        isResuming
          ? "Here's the town we found for you."
          : "Check your town and set up your sign-in."
      }
      action={{ label: "Create account", onPress: submit, isLoading: isSubmitting }}
      error={submitError}
    >
      {home.area && (
        <HomeLocation
          adapters={adapters}
          area={home.area}
          pin={home.pin}
          onPinChange={home.setPin}
          accessory={
            <IconButton
              icon="pencil"
              label="Change address"
              color="primary-strong"
              onPress={() => setStep("profile")}
            />
          }
        />
      )}
      {isResuming ? (
        <FillerIllustration name="discover" />
      ) : (
        <>
          <FormField
            {...EMAIL_FIELD_PROPS}
            {...NEXT_KEY_PROPS}
            control={credentialsForm.control}
            name="email"
            onSubmitEditing={() => credentialsForm.setFocus("password")}
          />
          <FormField
            {...NEW_PASSWORD_FIELD_PROPS}
            control={credentialsForm.control}
            name="password"
            onSubmitEditing={submit}
          />
        </>
      )}
      <TermsNotice />
      {children}
    </AuthForm>
  );
}
