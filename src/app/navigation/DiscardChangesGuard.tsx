import {
  CommonActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from "@react-navigation/native";
import { useState } from "react";

import { Dialog } from "@/components/ui/Dialog";

import { useAppNavigation } from "./stack";

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button, gesture or arrow leaves a screen that has unsaved changes. */
export function DiscardChangesGuard({ hasChanges, onDiscard }: DiscardChangesGuardProps) {
  const navigation = useAppNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => {
    // The action can come from a screen above this one, which would hide the dialog.
    navigation.dispatch(CommonActions.navigate(route.name, route.params));
    setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(undefined);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== undefined}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      action={{ label: "Discard", variant: "danger", onPress: discardChanges }}
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
