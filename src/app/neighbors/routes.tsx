import { Stack } from "../navigation/stack";

export type NeighborRoutes = {
  Sos: { title?: string; sosId?: string } | undefined;
  Invite: undefined;
  Report: { targetType: "user" | "tool" | "review"; targetId: string; targetName: string };
  BlockedMembers: undefined;
};

export const neighborScreens = <Stack.Group>{null}</Stack.Group>;
