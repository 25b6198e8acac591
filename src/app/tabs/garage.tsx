import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StatRow } from "@/components/ui/StatRow";
import { Text } from "@/components/ui/Text";
import { useCurrentMember } from "@/hooks/useCurrentMember";

import { SavedSection } from "../discovery/SavedSection";
import { useAppNavigation } from "../navigation/stack";
import { NeighborList } from "../tools/garage/NeighborList";
import { OwnToolList } from "../tools/garage/OwnToolList";

const SECTION_LISTS = { tools: OwnToolList, neighbors: NeighborList, saved: SavedSection };

const SECTION_OPTIONS = [
  { value: "tools", label: "My tools" },
  { value: "neighbors", label: "Neighbors" },
  { value: "saved", label: "Saved" },
] as const;

export function GarageScreen() {
  const navigation = useAppNavigation();
  const { member } = useCurrentMember();
  const [section, setSection] = useState<keyof typeof SECTION_LISTS>("tools");
  const SectionList = SECTION_LISTS[section];

  return (
    <SectionList
      header={
        <View className="gap-3 pb-3">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text role="heading" variant="title">
              Garage
            </Text>
            <Button
              label="Add tool"
              icon="add"
              size="small"
              onPress={() => navigation.navigate("ToolEditor")}
            />
          </View>
          <StatRow
            stats={[
              { value: member.toolCount, label: "Listed" },
              { value: member.lentCount, label: "Lent" },
              { value: member.borrowedCount, label: "Borrowed" },
            ]}
          />
          <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />
        </View>
      }
    />
  );
}
