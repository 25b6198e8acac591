import type { ServerModule } from "../core/serverModule";

export const sosModule = { commands: {} } satisfies ServerModule;
