import type { ServerModule } from "../core/serverModule";

export const chatModule = { commands: {} } satisfies ServerModule;
