import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { useTool } from "@/hooks/tools/useTools";

import type { ScreenProps } from "../navigation/stack";
import { RequestForm } from "./RequestForm";

export function RequestFormScreen({ navigation, route }: ScreenProps<"RequestForm">) {
  const query = useTool(route.params.toolId);

  // If the tool is paused or deleted meanwhile, the form stays open with what was typed.
  const [tool, setTool] = useState(query.data);
  if (query.data && query.data !== tool) setTool(query.data);
  if (tool) return <RequestForm {...route.params} tool={tool} isListed={query.data !== null} />;

  return (
    <Screen>
      {query.data === null ? (
        <EmptyState
          illustration="noTools"
          title="This tool isn't available"
          message="Its owner has paused or removed it."
        >
          <Button
            label="Find another"
            variant="secondary"
            onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton="detail" />
      )}
    </Screen>
  );
}
