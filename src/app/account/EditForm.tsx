import { useEffect, type PropsWithChildren } from "react";

import type { ButtonProps } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";

import { DiscardChangesGuard } from "../navigation/DiscardChangesGuard";
import { useAppNavigation } from "../navigation/stack";

interface EditFormProps extends PropsWithChildren {
  action: ButtonProps;
  /** Why `action` failed. */
  error?: string;
  hasChanges: boolean;
  isSaved: boolean;
}

/** A settings form that guards unsaved changes, and closes once they are saved. */
export function EditForm({ action, error, hasChanges, isSaved, children }: EditFormProps) {
  const navigation = useAppNavigation();

  // In an effect, so that the guard has rendered as inactive before the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen action={{ ...action, isDisabled: !hasChanges }} error={error}>
      {children}
      <DiscardChangesGuard hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}
