import { Button } from "@/components/ui/Button";
import { DocumentFallback } from "@/components/ui/DocumentFallback";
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
  const notice = useSosNotice(sosId);
  if (ownSos.data) return <OwnSos sos={ownSos.data} now={now} />;
  if (notice.data) return <ReceivedSos notice={notice.data} now={now} />;

  return (
    <DocumentFallback
      query={ownSos.data === undefined ? ownSos : notice}
      illustration="sos"
      title="This SOS isn't available"
      message="It may have been removed, or sent to other neighbors."
    >
      <Button
        label="See who needs a hand"
        onPress={() => navigation.replace("Sos", { tab: "nearby" })}
      />
    </DocumentFallback>
  );
}
