import { Stack } from "../navigation/stack";

export type ToolRoutes = {
  ToolDetail: { toolId: string };
  ToolEditor: { toolId?: string; returnToToolId?: string } | undefined;
};

export const toolScreens = <Stack.Group>{null}</Stack.Group>;
