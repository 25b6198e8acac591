import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useNearbySos } from "@/hooks/neighbors/useSos";
import { useNow } from "@/hooks/useNow";

import { useAppNavigation } from "../navigation/stack";
import { SosNoticeRow } from "./SosNoticeRow";

const PREVIEW_MAX_COUNT = 2;

/** Home's preview of neighbors' open requests. Renders nothing when there is none. */
export function NearbySosList({ className = "" }: { className?: string }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const { data: notices = [] } = useNearbySos(now, PREVIEW_MAX_COUNT + 1);
  if (notices.length === 0) return null;

  return (
    <View className={`gap-2 ${className}`}>
      {notices.slice(0, PREVIEW_MAX_COUNT).map((notice) => (
        <SosNoticeRow key={notice.id} notice={notice} now={now} />
      ))}
      {notices.length > PREVIEW_MAX_COUNT && (
        <Button
          label="See everyone who needs a hand"
          variant="text"
          size="small"
          onPress={() => navigation.navigate("Sos", { tab: "nearby" })}
        />
      )}
    </View>
  );
}
