import { Wordmark } from "@/components/art/Wordmark";

import { deleteAccountScreen } from "../account/routes";
import { Stack } from "../navigation/stack";
import { InactiveScreen } from "./inactive";
import { LegalScreen } from "./legal";
import { NewPasswordScreen } from "./new-password";
import { ResetPasswordScreen } from "./reset-password";
import { SignInScreen } from "./sign-in";
import { SignUpScreen } from "./sign-up";
import { WelcomeScreen } from "./welcome";

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  SignUp: { inviteCode?: string } | undefined;
  ResetPassword: { email: string };
  NewPassword: { email: string };
  Inactive: undefined;
  Terms: undefined;
  Privacy: undefined;
};

const WORDMARK_HEADER = { headerTitle: () => <Wordmark /> };

/** The screens for everyone but an active member. The first one is the initial screen. */
export const authScreensByStatus = {
  signedOut: (
    <Stack.Group screenOptions={WORDMARK_HEADER}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    </Stack.Group>
  ),
  needsProfile: (
    <Stack.Group screenOptions={WORDMARK_HEADER}>
      <Stack.Screen name="SignUp" component={SignUpScreen} />
    </Stack.Group>
  ),
  inactive: (
    <Stack.Group navigationKey="inactive">
      <Stack.Screen name="Inactive" component={InactiveScreen} options={WORDMARK_HEADER} />
      {deleteAccountScreen}
    </Stack.Group>
  ),
};

/** The screens for every auth status. */
export const legalScreens = (
  <>
    <Stack.Screen name="Terms" component={LegalScreen} options={{ title: "Terms of Use" }} />
    <Stack.Screen name="Privacy" component={LegalScreen} options={{ title: "Privacy Policy" }} />
  </>
);
