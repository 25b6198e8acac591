import type { ServerModule } from "../core/serverModule";
import { addSavedSearch, listingAlertsJob } from "./savedSearches";
import { addSavedTool, toolBackAlertsJob } from "./savedTools";

export const alertModule = {
  commands: { addSavedTool, addSavedSearch },
  jobs: [listingAlertsJob, toolBackAlertsJob],
} satisfies ServerModule;
