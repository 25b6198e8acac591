import { createFunctions } from "@functions/createFunctions";

import { createDevServerAdapters } from "./adapters";

export const { api, reportCrash, onJobCreated, onScheduleTick } =
  createFunctions(createDevServerAdapters);
