import { useMutation } from "@tanstack/react-query";
import { use, useRef } from "react";
import { z } from "zod";

import type { CommandInput, CommandName, CommandResult } from "@domain/commands";

import { useServices } from "@/context/ServicesContext";
import { SessionContext } from "@/context/SessionContext";
import { getErrorMessage } from "@/utils/errors";

const unconfirmedCallSchema = z.object({ id: z.string(), inputJson: z.string() });

interface CommandOptions {
  /** Keeps the unconfirmed id across a restart, for a form whose draft survives one. */
  storageKey?: string;
  /** Unlike a callback passed to `mutate`, this also runs after the caller has unmounted. */
  onError?: (error: Error) => void;
}

/**
 * A mutation that runs a command now. Until it succeeds, repeating it with the same input reuses
 * the id, so neither a double tap nor a retry after a lost reply can run it twice.
 */
export function useCommand<Name extends CommandName>(command: Name, options: CommandOptions = {}) {
  const { api, createId } = useServices();
  const session = use(SessionContext);
  const storage = options.storageKey ? session?.storage : undefined;
  const storageKey = `commands/${options.storageKey}`;
  const unconfirmedCall = useRef<z.infer<typeof unconfirmedCallSchema>>(undefined);

  const mutation = useMutation<CommandResult<Name>, Error, CommandInput<Name>>({
    async mutationFn(input) {
      const inputJson = JSON.stringify(input);
      const lastCall = unconfirmedCall.current ?? storage?.read(storageKey, unconfirmedCallSchema);
      const call = lastCall?.inputJson === inputJson ? lastCall : { id: createId(), inputJson };
      unconfirmedCall.current = call;
      await storage?.write(storageKey, call);

      const result = await api.runCommand(command, input, call.id);
      unconfirmedCall.current = undefined;
      await storage?.remove(storageKey);
      return result;
    },
    onError: options.onError,
  });

  const errorMessage = mutation.error ? getErrorMessage(mutation.error) : undefined;
  return { ...mutation, errorMessage };
}
