import type { ServerModule } from "../core/serverModule";

export const alertModule = { commands: {} } satisfies ServerModule;
