import { createFunctions } from "@functions/createFunctions";

import { createDevServerAdapters } from "./adapters";

export const {
  api,
  media,
  suggestFromPhoto,
  reportCrash,
  requestResetCode,
  confirmReset,
  onMessageCreated,
  onNoticeCreated,
  onJobCreated,
  onScheduleTick,
} = createFunctions(createDevServerAdapters);
