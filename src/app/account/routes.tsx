import { Stack } from "../navigation/stack";
import { DeleteAccountScreen } from "./delete-account";
import { EditHomeScreen } from "./edit-home";
import { EditNameScreen } from "./edit-name";
import { MemberScreen } from "./member";
import { MemberReviewsScreen } from "./member-reviews";
import { MemberToolsScreen } from "./member-tools";
import { SettingsScreen } from "./settings";

export type AccountRoutes = {
  Member: { memberId: string };
  MemberTools: { memberId: string };
  MemberReviews: { memberId: string };
  Settings: undefined;
  EditName: undefined;
  EditHome: undefined;
  DeleteAccount: undefined;
};

/** Suspended members have this screen too. */
export const deleteAccountScreen = (
  <Stack.Screen
    name="DeleteAccount"
    component={DeleteAccountScreen}
    options={{ title: "Delete account" }}
  />
);

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Member" component={MemberScreen} options={{ title: "Profile" }} />
    <Stack.Screen
      name="MemberTools"
      component={MemberToolsScreen}
      options={{ title: "Listed tools" }}
    />
    <Stack.Screen
      name="MemberReviews"
      component={MemberReviewsScreen}
      options={{ title: "Reviews" }}
    />
    <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: "Settings" }} />
    <Stack.Screen name="EditName" component={EditNameScreen} options={{ title: "Your name" }} />
    <Stack.Screen name="EditHome" component={EditHomeScreen} options={{ title: "Your home" }} />
    {deleteAccountScreen}
  </Stack.Group>
);
