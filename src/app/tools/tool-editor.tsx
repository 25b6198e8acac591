import type { ScreenProps } from "../navigation/stack";
import { AddTool } from "./editor/AddTool";
import { EditTool } from "./editor/EditTool";

export function ToolEditorScreen({ route }: ScreenProps<"ToolEditor">) {
  const { toolId, returnToToolId } = route.params ?? {};
  return toolId ? (
    <EditTool key={toolId} toolId={toolId} />
  ) : (
    <AddTool returnToToolId={returnToToolId} />
  );
}
