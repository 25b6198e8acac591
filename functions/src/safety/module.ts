import type { ServerModule } from "../core/serverModule";

export const safetyModule = { commands: {} } satisfies ServerModule;
