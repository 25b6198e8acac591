import type { ServerModule } from "../core/serverModule";
import { blockToolDates, unblockToolDates } from "./blockedDates";
import { deleteTool } from "./deleteTool";
import { syncRatingCopiesJob } from "./memberLifecycle";
import { saveTool } from "./saveTool";
import { setToolPaused } from "./setToolPaused";

export const toolModule = {
  commands: { saveTool, setToolPaused, deleteTool, blockToolDates, unblockToolDates },
  jobs: [syncRatingCopiesJob],
} satisfies ServerModule;
