import { useQuery } from "@tanstack/react-query";

import { getLoanPath } from "@domain/common/paths";
import { loanCommands } from "@domain/loans/commands";

import type { CommandItem } from "@/types/outbox";

import { useAdapters } from "../useAdapters";
import { useOutboxState } from "../useOutbox";

function useCommandItems(): CommandItem[] {
  return useOutboxState("items").filter((item) => item.kind === "command");
}

export type UnsentRequest = ReturnType<typeof useUnsentRequests>[number];

/** The borrow requests in the outbox, waiting or rejected. */
export function useUnsentRequests() {
  return useCommandItems()
    .filter(({ command }) => command === "requestLoan")
    .flatMap((item) => {
      const { data: input } = loanCommands.requestLoan.input.safeParse(item.input);
      return input ? [{ item, input }] : [];
    });
}

/** The handoff records and confirmations of one loan in the outbox, waiting or rejected. */
export function useUnsentHandoffs(loanId: string): CommandItem[] {
  return useCommandItems().filter(({ orderingKey }) => orderingKey === getLoanPath(loanId));
}

export function useUnsentPhotoUris(item: CommandItem): string[] | undefined {
  const { fileStorage } = useAdapters();
  return useQuery({
    queryKey: ["unsentPhotoUris", item.id],
    queryFn: () => Promise.all(item.photos.map(({ fileKey }) => fileStorage.getFileUri(fileKey))),
  }).data;
}

/** The uploaded share, from 0 to 1, of the photos of the loan's newest unsent handoff. */
export function useHandoffUploadProgress(loanId: string): number {
  const item = useUnsentHandoffs(loanId).at(-1);
  const uploadProgress = useOutboxState("uploadProgress");
  return (item && uploadProgress[item.id]) ?? 0;
}
