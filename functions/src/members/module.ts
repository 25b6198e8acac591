import type { ServerModule } from "../core/serverModule";

export const memberModule = { commands: {} } satisfies ServerModule;
