import { View } from "react-native";

import type { Tool } from "@domain/tools/tool";

import { ToolStatusPill } from "../tools/ToolStatusPill";
import { RatingLabel } from "../ui/RatingLabel";

/** A tool's status, and its owner's rating if there is one. */
export function ToolBadges({ tool }: { tool: Tool }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <ToolStatusPill status={tool.status} />
      {tool.ownerRatingCount > 0 && (
        <RatingLabel average={tool.ownerRatingAvg} count={tool.ownerRatingCount} />
      )}
    </View>
  );
}
