import type { ServerModule } from "../core/serverModule";

export const noticeModule = { commands: {} } satisfies ServerModule;
