import { useState } from "react";

import { useTool } from "@/hooks/tools/useTools";

import type { ScreenProps } from "../navigation/stack";
import { ToolFallback } from "../tools/ToolFallback";
import { RequestForm } from "./RequestForm";

export function RequestFormScreen({ route }: ScreenProps<"RequestForm">) {
  const query = useTool(route.params.toolId);

  // If the tool is paused or deleted meanwhile, the form stays open with what was typed.
  const [tool, setTool] = useState(query.data);
  if (query.data && query.data !== tool) setTool(query.data);
  if (tool) return <RequestForm {...route.params} tool={tool} isListed={query.data !== null} />;

  return <ToolFallback query={query} />;
}
