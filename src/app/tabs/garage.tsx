import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";

import { SavedSection } from "../discovery/SavedSection";
import { useAppNavigation, type TabRoutes } from "../navigation/stack";
import { NeighborList } from "../tools/garage/NeighborList";
import { OwnToolList } from "../tools/garage/OwnToolList";

const SECTION_OPTIONS = [
  { value: "tools", label: "My tools" },
  { value: "neighbors", label: "Neighbors" },
  { value: "saved", label: "Saved" },
] as const;

export function GarageScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, "Garage">) {
  const appNavigation = useAppNavigation();
  const { section = "tools", isNewlyUnlocked = false } = route.params ?? {};

  return (
    <View className="flex-1 bg-background">
      <View className="gap-2 px-4 py-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="title">
            Garage
          </Text>
          <Button
            label="Add tool"
            icon="add"
            size="small"
            onPress={() => appNavigation.navigate("ToolEditor")}
          />
        </View>
        <SegmentedControl
          options={SECTION_OPTIONS}
          value={section}
          onChange={(value) => navigation.replaceParams({ section: value })}
        />
      </View>
      {section === "tools" && <OwnToolList isNewlyUnlocked={isNewlyUnlocked} />}
      {section === "neighbors" && <NeighborList />}
      {section === "saved" && <SavedSection />}
    </View>
  );
}
