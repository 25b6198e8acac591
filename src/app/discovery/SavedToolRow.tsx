import { View } from "react-native";

import type { SavedTool } from "@domain/alerts/saved";

import { ToolStatusPill } from "@/components/tools/ToolStatusPill";
import { ToolSummary } from "@/components/tools/ToolSummary";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useSavedRemoval } from "@/hooks/discovery/useSaved";
import { useTool } from "@/hooks/tools/useTools";
import { useCommand } from "@/hooks/useCommand";
import { showErrorToast } from "@/utils/toast";

import { useAppNavigation } from "../navigation/stack";

const MISSING_TOOL_TITLES = {
  loading: "Loading…",
  ready: "This tool isn't listed right now",
  offline: "Reconnect to see this tool",
  error: "This tool didn't load",
};

export function SavedToolRow({ savedTool: { id: toolId, isWaiting } }: { savedTool: SavedTool }) {
  const navigation = useAppNavigation();
  const { data: tool, status } = useTool(toolId);
  const addSavedTool = useCommand("addSavedTool", { onError: showErrorToast });
  const { removeTool } = useSavedRemoval();
  const isOnLoan = tool?.status === "onLoan";

  return (
    <Card className="mb-3 pb-2">
      {tool ? (
        <ToolSummary
          name={tool.name}
          photoUrl={tool.photoUrls[0]}
          onPress={() => navigation.navigate("ToolDetail", { toolId })}
        >
          <Text variant="caption" color="muted" numberOfLines={1}>
            {tool.ownerName}
          </Text>
          <ToolStatusPill status={tool.status} />
        </ToolSummary>
      ) : (
        <ListRow
          title={MISSING_TOOL_TITLES[status]}
          titleColor="muted"
          leading={<IconCircle icon="bookmark-outline" tone="neutral" />}
        />
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        {isOnLoan && isWaiting && (
          <Text variant="caption" color="muted" className="shrink grow basis-40">
            We&apos;ll tell you when it&apos;s back.
          </Text>
        )}
        {isOnLoan && !isWaiting && (
          <Button
            label="Tell me when it's back"
            variant="secondary"
            size="small"
            isLoading={addSavedTool.isPending}
            onPress={() => addSavedTool.mutate({ toolId })}
            className="shrink grow"
          />
        )}
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${tool?.name ?? "tool"} from saved`}
          variant="text"
          size="small"
          onPress={() => removeTool(toolId)}
          className="-mr-3"
        />
      </View>
    </Card>
  );
}
