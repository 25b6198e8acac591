import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useRef } from "react";

import type { CommandInput, CommandName, CommandResult } from "@domain/commands";

import { useServices } from "@/context/ServicesContext";

/**
 * A mutation that runs a command now. Until it succeeds, repeating it with the same input reuses
 * the id, so neither a double tap nor a retry after a lost reply can run it twice.
 */
export function useCommand<Name extends CommandName>(command: Name) {
  const { api, createId } = useServices();
  const unconfirmedCall = useRef<{ id: string; input: CommandInput<Name> }>(undefined);

  return useMutation<CommandResult<Name>, Error, CommandInput<Name>>({
    async mutationFn(input) {
      const previousCall = unconfirmedCall.current;
      const id = previousCall && isEqual(previousCall.input, input) ? previousCall.id : createId();
      unconfirmedCall.current = { id, input };
      const result = await api.runCommand(command, input, id);
      unconfirmedCall.current = undefined;
      return result;
    },
  });
}
