import { Fragment, type ReactNode } from "react";

import type { Loan } from "@domain/loans/loan";

import { Button } from "@/components/ui/Button";
import { DocumentFallback } from "@/components/ui/DocumentFallback";
import { useLoan } from "@/hooks/loans/useLoans";

import { useAppNavigation } from "../navigation/stack";

interface LoanLoaderProps {
  loanId: string;
  children: (loan: Loan) => ReactNode;
}

/** Renders `children` once the loan is loaded, and a full-screen state until then. */
export function LoanLoader({ loanId, children }: LoanLoaderProps) {
  const navigation = useAppNavigation();
  const query = useLoan(loanId);
  // A notice can point an open screen at another loan, which must not inherit its state.
  if (query.data) return <Fragment key={loanId}>{children(query.data)}</Fragment>;

  return (
    <DocumentFallback
      query={query}
      skeleton="rows"
      illustration="requests"
      title="We couldn't find that request"
      message="Only the lender and the borrower can open it."
    >
      <Button
        label="See your requests"
        onPress={() => navigation.popTo("Tabs", { screen: "Requests" })}
      />
    </DocumentFallback>
  );
}
