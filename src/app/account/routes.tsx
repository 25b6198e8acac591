import { Stack } from "../navigation/stack";

export type AccountRoutes = {
  Member: { memberId: string };
  Settings: undefined;
};

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
