import { Stack } from "../navigation/stack";

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: { inviteCode?: string } | undefined;
  Inactive: undefined;
};

/** The screens for everyone but an active member. The first one is the initial screen. */
export function getAuthScreens(status: "signedOut" | "needsProfile" | "inactive") {
  return (
    <Stack.Screen name={status === "inactive" ? "Inactive" : "SignIn"}>{() => null}</Stack.Screen>
  );
}

/** The screens for every auth status, such as the terms. */
export const legalScreens = <Stack.Group>{null}</Stack.Group>;
