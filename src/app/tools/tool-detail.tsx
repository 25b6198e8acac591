import { useLayoutEffect } from "react";
import { View } from "react-native";

import { getStartDateBounds, getUnavailableRanges } from "@domain/loans/availability";
import { describeNextFreeDay } from "@domain/tools/availabilityLabels";

import { PhotoPager } from "@/components/photos/PhotoPager";
import { ToolFacts } from "@/components/tools/ToolFacts";
import { ToolStatusPill } from "@/components/tools/ToolStatusPill";
import { Button } from "@/components/ui/Button";
import { Calendar } from "@/components/ui/Calendar";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useTool } from "@/hooks/tools/useTools";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useNow } from "@/hooks/useNow";

import { SaveToolButton } from "../discovery/SaveToolButton";
import type { ScreenProps } from "../navigation/stack";
import { OpenLoanLinks } from "./detail/OpenLoanLinks";
import { OwnerRow } from "./detail/OwnerRow";
import { PickupSection } from "./detail/PickupSection";
import { ToolActions } from "./detail/ToolActions";
import { ToolFallback } from "./ToolFallback";

export function ToolDetailScreen({ route, navigation }: ScreenProps<"ToolDetail">) {
  const toolQuery = useTool(route.params.toolId);
  const { member } = useCurrentMember();
  const now = useNow();

  const tool = toolQuery.data;
  const isOwner = tool?.ownerId === member.id;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => tool && !isOwner && <SaveToolButton tool={tool} />,
    });
  }, [navigation, tool, isOwner]);

  if (!tool) return <ToolFallback query={toolQuery} />;
  return (
    <Screen
      key={tool.id}
      contentClassName=""
      footer={
        <>
          {tool.status !== "paused" && (
            <Text variant="captionStrong" color="muted" className="text-center">
              {describeNextFreeDay(tool, now)}
            </Text>
          )}
          <ToolActions tool={tool} />
        </>
      }
    >
      <PhotoPager urls={tool.photoUrls}>
        <ToolStatusPill status={tool.status} />
        <Text role="heading" variant="title" color="on-scrim" maxFontSizeMultiplier={1.3}>
          {tool.name}
        </Text>
      </PhotoPager>
      <View className="gap-5 p-4">
        {!isOwner && <OpenLoanLinks toolId={tool.id} />}
        <OwnerRow tool={tool} canMessage={!isOwner} />
        <ToolFacts tool={tool} />
        <PickupSection tool={tool} />
        <Section title="Availability">
          <Calendar
            {...getStartDateBounds(tool.timeZone, now)}
            unavailableRanges={getUnavailableRanges(tool, now)}
          />
          <Text variant="caption" color="muted" className="text-center">
            Crossed-out days are taken.
          </Text>
        </Section>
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
