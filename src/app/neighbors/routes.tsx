import type { ReportTarget } from "@domain/safety/report";

import { Stack } from "../navigation/stack";
import { BlockedMembersScreen } from "./blocked-members";
import { InviteScreen } from "./invite";
import { ReportScreen } from "./report";
import { SosScreen } from "./sos";

export type NeighborRoutes = {
  /** `sosId` shows one request. Without it, `title` prefills the form. */
  Sos: { sosId?: string; title?: string; tab?: "own" | "nearby" } | undefined;
  Invite: undefined;
  Report: ReportTarget & { targetName: string };
  BlockedMembers: undefined;
};

const REPORT_TITLES = { user: "Report member", tool: "Report tool", review: "Report review" };

export const neighborScreens = (
  <Stack.Group>
    <Stack.Screen name="Sos" component={SosScreen} options={{ title: "Neighbor SOS" }} />
    <Stack.Screen name="Invite" component={InviteScreen} options={{ title: "Invite neighbors" }} />
    <Stack.Screen
      name="Report"
      component={ReportScreen}
      options={({ route }) => ({ title: REPORT_TITLES[route.params.targetType] })}
    />
    <Stack.Screen
      name="BlockedMembers"
      component={BlockedMembersScreen}
      options={{ title: "Blocked members" }}
    />
  </Stack.Group>
);
