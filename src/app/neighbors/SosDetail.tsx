import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { useOwnSos, useSosNotice } from "@/hooks/neighbors/useSos";
import { useNow } from "@/hooks/useNow";

import { useAppNavigation } from "../navigation/stack";
import { OwnSos } from "./OwnSos";
import { ReceivedSos } from "./ReceivedSos";

/** One request, as its author or a recipient sees it. */
export function SosDetail({ sosId }: { sosId: string }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const ownSos = useOwnSos(sosId);
  const notice = useSosNotice(sosId, now);
  if (ownSos.data) return <OwnSos sos={ownSos.data} now={now} />;
  if (notice.data) return <ReceivedSos notice={notice.data} now={now} />;

  const pendingQuery = [ownSos, notice].find(({ data }) => data === undefined);
  return (
    <Screen>
      {pendingQuery ? (
        <QueryFallback query={pendingQuery} skeleton="detail" />
      ) : (
        <EmptyState
          illustration="sos"
          title="This SOS isn't available"
          message="It may have been removed, or sent to other neighbors."
        >
          <Button
            label="See who needs a hand"
            variant="secondary"
            onPress={() => navigation.replace("Sos", { tab: "nearby" })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
