import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useIsBlocked } from "@/hooks/neighbors/useIsBlocked";

import { useAppNavigation, type RootRoutes } from "../navigation/stack";
import { BlockDialog } from "./BlockDialog";

const OUTCOME_TEXTS = {
  sent: {
    title: "Thanks for telling us",
    message: "We'll look into it. No neighbor is told who sent a report.",
  },
  duplicate: {
    title: "You've already reported this",
    message: "We have your first report, so there's no need to send another.",
  },
  targetRemoved: {
    title: "It's already gone",
    message: "This was removed from Overfence, so there's nothing left to report.",
  },
};

interface ReportResultProps {
  outcome: keyof typeof OUTCOME_TEXTS;
  target: RootRoutes["Report"];
}

export function ReportResult({ outcome, target }: ReportResultProps) {
  const navigation = useAppNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isBlocked = useIsBlocked(target.targetId);

  return (
    <Screen
      contentClassName="justify-center p-4"
      action={{ label: "Done", onPress: () => navigation.goBack() }}
    >
      <EmptyState illustration="notices" {...OUTCOME_TEXTS[outcome]}>
        {target.targetType === "user" && !isBlocked && (
          <Button
            label="Block this member"
            icon="ban"
            variant="outline"
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </EmptyState>
      {isDialogOpen && (
        <BlockDialog
          member={{ id: target.targetId, displayName: target.targetName }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
