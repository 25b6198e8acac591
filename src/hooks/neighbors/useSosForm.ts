import { useEffect } from "react";
import { z } from "zod";

import { formatCount } from "@domain/common/text";
import { sosCommands } from "@domain/sos/commands";

import { useCommand } from "@/hooks/useCommand";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useStoredState } from "@/hooks/useStoredState";
import { showToast } from "@/utils/toast";

const DEFAULT_HOURS = 4;

const draftSchema = z.object({
  title: z.string(),
  details: z.string().optional(),
  hours: z.number(),
});

/** The draft survives a restart. Each `initialTitle` has its own, so a prefill overwrites none. */
export function useSosForm(initialTitle: string) {
  const [draft, storeDraft] = useStoredState(`sosDraft/${initialTitle}`, draftSchema);
  const sendSos = useCommand("sendSos");
  const form = useSchemaForm({
    schema: sosCommands.sendSos.input,
    defaultValues: draft ?? { title: initialTitle, details: "", hours: DEFAULT_HOURS },
    async onSubmit(values) {
      const { recipientCount } = await sendSos.mutateAsync(values);
      storeDraft(undefined);
      if (recipientCount > 0) showToast(`SOS sent to ${formatCount(recipientCount, "neighbor")}`);
    },
  });

  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe, storeDraft],
  );

  return form;
}
