import { Stack } from "../navigation/stack";
import { BlockDatesScreen } from "./block-dates";
import { ToolDetailScreen } from "./tool-detail";
import { ToolEditorScreen } from "./tool-editor";

/** The editor sets `isNewlyUnlocked` on the screen that it returns to after a first listing. */
type UnlockParams = { isNewlyUnlocked?: boolean };

export type GarageParams = { section?: "tools" | "neighbors" | "saved" } & UnlockParams;

export type ToolRoutes = {
  ToolDetail: { toolId: string } & UnlockParams;
  /** `returnToToolId` is the tool whose unlock gate opened the editor. */
  ToolEditor: { toolId?: string; returnToToolId?: string } | undefined;
  BlockDates: { toolId: string };
};

export const toolScreens = (
  <Stack.Group>
    <Stack.Screen
      name="ToolDetail"
      component={ToolDetailScreen}
      options={{ title: "Tool details" }}
    />
    <Stack.Screen
      name="ToolEditor"
      component={ToolEditorScreen}
      options={({ route }) => ({ title: route.params?.toolId ? "Edit tool" : "Add tool" })}
    />
    <Stack.Screen
      name="BlockDates"
      component={BlockDatesScreen}
      options={{ title: "Block dates" }}
    />
  </Stack.Group>
);
