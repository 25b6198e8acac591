import { Banner } from "@/components/ui/Banner";
import { useSavedTool } from "@/hooks/discovery/useSaved";
import { useOpenLoansForTool } from "@/hooks/loans/useLoans";

/** Explains the bookmark of a tool that is on loan, unless the viewer is its borrower. */
export function ReturnAlertHint({ toolId }: { toolId: string }) {
  const { data: loans } = useOpenLoansForTool(toolId);
  const { data: savedTool } = useSavedTool(toolId);
  if (loans === undefined || savedTool === undefined) return null;
  if (loans.some(({ state }) => state === "active")) return null;
  // A bookmark gives one notice. The saved list offers to renew it.
  if (savedTool && !savedTool.isWaiting) return null;

  const message = savedTool
    ? "Saved. You'll hear from us when it's back."
    : "Tap the bookmark above to hear when it's back.";
  return <Banner icon="bookmark" message={message} />;
}
