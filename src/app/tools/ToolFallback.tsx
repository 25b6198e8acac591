import { DocumentFallback } from "@/components/ui/DocumentFallback";
import type { QueryResult } from "@/types/data";

import { BrowseToolsButton } from "../discovery/BrowseToolsButton";

export function ToolFallback({ query }: { query: QueryResult<unknown> }) {
  return (
    <DocumentFallback
      query={query}
      illustration="noTools"
      title="This tool isn't available"
      message="Its owner may have paused or removed it."
    >
      <BrowseToolsButton />
    </DocumentFallback>
  );
}
