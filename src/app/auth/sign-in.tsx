import { useEffect } from "react";

import { signInSchema } from "@domain/members/credentials";

import { AuthForm } from "@/components/account/AuthForm";
import {
  EMAIL_FIELD_PROPS,
  NEXT_KEY_PROPS,
  PASSWORD_FIELD_PROPS,
} from "@/components/account/fieldProps";
import { PromptLink } from "@/components/account/PromptLink";
import { FillerIllustration } from "@/components/art/FillerIllustration";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { useSignIn } from "@/hooks/account/useSignIn";
import { useAuthState } from "@/hooks/useCurrentMember";
import { useSchemaForm } from "@/hooks/useSchemaForm";

import type { ScreenProps } from "../navigation/stack";

export function SignInScreen({ navigation, route: { params } }: ScreenProps<"SignIn">) {
  const signIn = useSignIn();
  const authState = useAuthState();
  const isLoadingProfile = authState.status === "loading";
  const isProfileOffline = isLoadingProfile && authState.query.status === "offline";
  const { control, getValues, reset, setFocus, submit, isSubmitting, submitError } = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: signIn,
  });

  useEffect(() => {
    if (params) reset({ email: params.email, password: "" });
  }, [params, reset]);

  return (
    <AuthForm
      title="Welcome back"
      subtitle="See what's over the fence today."
      action={{ label: "Sign in", onPress: submit, isLoading: isSubmitting || isLoadingProfile }}
      error={isProfileOffline ? "No connection. We'll continue as soon as it's back." : submitError}
    >
      <FormField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="email"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        {...PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        onSubmitEditing={submit}
      />
      <Button
        label="Forgot password?"
        variant="text"
        size="small"
        onPress={() => navigation.navigate("ResetPassword", { email: getValues("email") })}
        className="-mr-3 -mt-3 self-end"
      />
      <FillerIllustration name="lend" />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate("SignUp", undefined, { pop: true })}
      />
    </AuthForm>
  );
}
