import { Stack } from "../navigation/stack";
import { BlockDatesScreen } from "./block-dates";
import { ToolDetailScreen } from "./tool-detail";
import { ToolEditorScreen } from "./tool-editor";

export type ToolRoutes = {
  ToolDetail: { toolId: string };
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
