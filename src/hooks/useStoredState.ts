import { useCallback, useState } from "react";
import type { z } from "zod";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";

/**
 * State that survives a restart, such as a draft. It is private to the member and deleted at
 * sign-out. Setting undefined removes it. `key` must not change while the caller is mounted.
 */
export function useStoredState<T>(key: string, schema: z.ZodType<T>) {
  const { reportError } = useServices();
  const { storage } = useSession();
  const storageKey = `state/${key}`;
  const [value, setValue] = useState(() => storage.read(storageKey, schema));

  const storeValue = useCallback(
    (nextValue: T | undefined) => {
      setValue(nextValue);
      const write =
        nextValue === undefined ? storage.remove(storageKey) : storage.write(storageKey, nextValue);
      write.catch(reportError);
    },
    [storage, storageKey, reportError],
  );

  return [value, storeValue] as const;
}
