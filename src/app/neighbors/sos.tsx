import { View } from "react-native";

import { getSosStatus } from "@domain/sos/sos";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Skeleton } from "@/components/ui/Skeleton";
import { useNearbySos, useRecentSos } from "@/hooks/neighbors/useSos";
import { useNow } from "@/hooks/useNow";

import type { ScreenProps } from "../navigation/stack";
import { OwnSos } from "./OwnSos";
import { SosDetail } from "./SosDetail";
import { SosForm } from "./SosForm";
import { SosNoticeRow } from "./SosNoticeRow";

function SosTabs({ navigation, route }: ScreenProps<"Sos">) {
  const { tab = "own", title = "" } = route.params ?? {};
  const now = useNow();
  const nearbySos = useNearbySos(now);
  const recentSos = useRecentSos();

  const header = (
    <SegmentedControl<typeof tab>
      options={[
        { value: "own", label: "Ask for help" },
        { value: "nearby", label: "Help others", badgeCount: nearbySos.data?.length },
      ]}
      value={tab}
      onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
    />
  );

  if (tab === "nearby") {
    return (
      <QueryList
        query={nearbySos}
        ListHeaderComponent={<View className="pb-4">{header}</View>}
        keyExtractor={(notice) => notice.id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <SosNoticeRow notice={item} now={now} />
          </View>
        )}
        emptyState={
          <EmptyState
            illustration="sos"
            title="All quiet nearby"
            message="When a neighbor needs a hand, you'll see it here and on Home."
          >
            <Button label="Invite neighbors" onPress={() => navigation.navigate("Invite")} />
          </EmptyState>
        }
      />
    );
  }

  if (recentSos.status === "loading") {
    return (
      <Screen>
        {header}
        <Skeleton layout="detail" />
      </Screen>
    );
  }

  const openSos = recentSos.data?.find((sos) => getSosStatus(sos, now) === "open");
  if (openSos) return <OwnSos sos={openSos} now={now} header={header} />;
  return <SosForm key={title} initialTitle={title} header={header} />;
}

export function SosScreen(props: ScreenProps<"Sos">) {
  const sosId = props.route.params?.sosId;
  return sosId ? <SosDetail sosId={sosId} /> : <SosTabs {...props} />;
}
