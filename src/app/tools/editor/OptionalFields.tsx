import { useState } from "react";

import { LIMITS } from "@domain/limits";

import { FormField } from "@/components/ui/FormField";
import { Icon } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import type { ToolEditor } from "@/hooks/tools/useToolEditor";

export function OptionalFields({ editor: { form, values } }: { editor: ToolEditor }) {
  const [isExpanded, setIsExpanded] = useState(
    values.parts !== "" || values.pickupDirections !== "",
  );

  if (!isExpanded) {
    return (
      <ListRow
        title="Parts and directions"
        subtitle="Optional"
        leading={<IconCircle icon="list" />}
        trailing={<Icon name="chevron-down" size={18} color="muted" />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <FormField
        control={form.control}
        name="parts"
        label="Parts"
        placeholder="Battery, charger, case"
        hint="Separate them with commas. You'll check them off at pickup and return."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("pickupDirections")}
      />
      <FormField
        control={form.control}
        name="pickupDirections"
        label="Pickup directions"
        placeholder="Your address, and which gate or door to use"
        hint="Private. A borrower sees this only after you approve their request."
        characterLimit={LIMITS.pickupDirectionsMaxLength}
        multiline
      />
    </>
  );
}
