import { createFunctions } from "@functions/createFunctions";

import { createDevServerAdapters } from "./adapters";

export const { api, media, reportCrash, onJobCreated, onScheduleTick } =
  createFunctions(createDevServerAdapters);
