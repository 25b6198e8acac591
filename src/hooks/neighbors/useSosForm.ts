import { useEffect } from "react";
import { z } from "zod";

import { sosCommands } from "@domain/sos/commands";

import { useCommand } from "@/hooks/useCommand";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useStoredState } from "@/hooks/useStoredState";

const DEFAULT_HOURS = 4;

const draftSchema = z.object({
  title: z.string(),
  details: z.string().optional(),
  hours: z.number(),
});

/** The draft survives a restart. Each `initialTitle` has its own, so a prefill overwrites none. */
export function useSosForm(initialTitle: string) {
  const storageKey = `sosDraft/${initialTitle}`;
  const [draft, storeDraft] = useStoredState(storageKey, draftSchema);
  const sendSos = useCommand("sendSos", { storageKey });
  const form = useSchemaForm({
    schema: sosCommands.sendSos.input,
    defaultValues: draft ?? { title: initialTitle, details: "", hours: DEFAULT_HOURS },
    async onSubmit(values) {
      await sendSos.mutateAsync(values);
      storeDraft(undefined);
    },
  });

  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe, storeDraft],
  );

  return form;
}
