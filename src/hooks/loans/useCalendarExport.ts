import { useMutation } from "@tanstack/react-query";

import type { Loan } from "@domain/loans/loan";

import { useSession } from "@/context/SessionContext";
import { createCalendarFile } from "@/services/loans/calendarFile";
import { showErrorToast } from "@/utils/toast";

import { useAdapters } from "../useAdapters";

/** Opens the share sheet with a loan's handoffs as an .ics file. */
export function useCalendarExport() {
  const { sharing } = useAdapters();
  const { uid } = useSession();
  return useMutation({
    mutationFn: (loan: Loan) => sharing.shareTextFile(createCalendarFile(loan, uid)),
    onError: showErrorToast,
  });
}
