import { useState } from "react";
import { View } from "react-native";

import { formatDistance } from "@domain/common/geo";
import type { Tool, ToolCategory } from "@domain/tools/tool";

import { BrowseControls, type BrowseView } from "@/components/discovery/BrowseControls";
import { useNearbyTools } from "@/hooks/discovery/useNearbyTools";
import { useOrigin } from "@/hooks/discovery/useOrigin";
import { usePreferences } from "@/hooks/usePreferences";

import { BrowseList } from "../discovery/BrowseList";
import { BrowseMap } from "../discovery/BrowseMap";
import { DistanceSheet } from "../discovery/DistanceSheet";
import { UnlockBanner } from "../discovery/UnlockBanner";
import { useAppNavigation } from "../navigation/stack";
import { NearbySosList } from "../neighbors/NearbySosList";

export function HomeScreen() {
  const navigation = useAppNavigation();
  const { preferences, isLoading } = usePreferences();
  const { radiusKm, distanceUnit } = preferences;
  const { origin } = useOrigin();
  const [view, setView] = useState<BrowseView>("list");
  const [category, setCategory] = useState<ToolCategory>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useNearbyTools(isLoading ? null : { center: origin.point, radiusKm, category });

  const openTool = (tool: Tool) => navigation.navigate("ToolDetail", { toolId: tool.id });
  const controls = (
    <BrowseControls
      view={view}
      category={category}
      radiusLabel={formatDistance(radiusKm, distanceUnit)}
      originKind={origin.kind}
      onChangeView={setView}
      onChangeCategory={setCategory}
      onPressSearch={() => navigation.navigate("Search")}
      onPressDistance={() => setIsSheetVisible(true)}
    />
  );

  return (
    <View className="flex-1 bg-background">
      {view === "list" ? (
        <BrowseList query={query} category={category} onPressTool={openTool}>
          {controls}
          <NearbySosList />
          <UnlockBanner />
        </BrowseList>
      ) : (
        <>
          <View className="px-4 pb-2.5 pt-2">{controls}</View>
          <BrowseMap listQuery={query} category={category} onPressTool={openTool} />
        </>
      )}
      <DistanceSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}
