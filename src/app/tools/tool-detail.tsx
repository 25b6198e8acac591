import { useLayoutEffect } from "react";
import { View } from "react-native";

import { formatDistance, getDistanceKm } from "@domain/common/geo";
import { describeNextFreeDay } from "@domain/tools/availabilityLabels";
import { getPickupPoint } from "@domain/tools/tool";

import { PhotoPager } from "@/components/photos/PhotoPager";
import { BorrowingUnlockedCard } from "@/components/tools/BorrowingUnlockedCard";
import { ToolFacts } from "@/components/tools/ToolFacts";
import { ToolStatusPill } from "@/components/tools/ToolStatusPill";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useOrigin } from "@/hooks/discovery/useOrigin";
import { useTool } from "@/hooks/tools/useTools";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useNow } from "@/hooks/useNow";
import { usePreferences } from "@/hooks/usePreferences";

import { SaveToolButton } from "../discovery/SaveToolButton";
import type { ScreenProps } from "../navigation/stack";
import { AvailabilitySection } from "./detail/AvailabilitySection";
import { OpenLoanLinks } from "./detail/OpenLoanLinks";
import { OwnerRow } from "./detail/OwnerRow";
import { PickupSection } from "./detail/PickupSection";
import { ReturnAlertHint } from "./detail/ReturnAlertHint";
import { ToolActions } from "./detail/ToolActions";
import { ToolFallback } from "./ToolFallback";

/** A longer name is set smaller, so that it does not cover the photo. */
const LARGE_TITLE_MAX_LENGTH = 30;

export function ToolDetailScreen({ route, navigation }: ScreenProps<"ToolDetail">) {
  const { toolId, isNewlyUnlocked = false } = route.params;
  const toolQuery = useTool(toolId);
  const { member } = useCurrentMember();
  const { origin } = useOrigin();
  const { distanceUnit } = usePreferences().preferences;
  const now = useNow();

  const tool = toolQuery.data;
  const isOwner = tool?.ownerId === member.id;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => tool && !isOwner && <SaveToolButton tool={tool} />,
    });
  }, [navigation, tool, isOwner]);

  if (!tool) return <ToolFallback query={toolQuery} />;

  const distanceKm = getDistanceKm(origin.point, getPickupPoint(tool));
  const distanceLabel = formatDistance(distanceKm, distanceUnit);
  return (
    <Screen
      // Resets the scroll position for another tool, and for the card at the top.
      key={`${toolId}-${isNewlyUnlocked}`}
      contentClassName=""
      footer={
        <>
          <Text variant="captionStrong" color="muted" className="text-center">
            {tool.status === "paused"
              ? "Hidden until you resume it in your Garage"
              : describeNextFreeDay(tool, now)}
          </Text>
          <ToolActions tool={tool} />
        </>
      }
    >
      {isNewlyUnlocked && (
        <View className="p-4">
          <BorrowingUnlockedCard />
        </View>
      )}
      <PhotoPager urls={tool.photoUrls}>
        <ToolStatusPill status={tool.status} />
        <Text
          role="heading"
          variant={tool.name.length > LARGE_TITLE_MAX_LENGTH ? "heading" : "title"}
          color="on-scrim"
          maxFontSizeMultiplier={1.3}
        >
          {tool.name}
        </Text>
      </PhotoPager>
      <View className="gap-5 p-4">
        {!isOwner && <OpenLoanLinks toolId={tool.id} />}
        {!isOwner && tool.status === "onLoan" && <ReturnAlertHint toolId={tool.id} />}
        <OwnerRow tool={tool} canMessage={!isOwner} />
        <ToolFacts tool={tool} distanceLabel={distanceLabel} />
        <PickupSection tool={tool} distanceLabel={distanceLabel} />
        <AvailabilitySection tool={tool} now={now} />
        {!isOwner && (
          <Button
            label="Report this tool"
            icon="flag-outline"
            variant="dangerText"
            size="small"
            onPress={() =>
              navigation.navigate("Report", {
                targetType: "tool",
                targetId: tool.id,
                targetName: tool.name,
              })
            }
          />
        )}
      </View>
    </Screen>
  );
}
