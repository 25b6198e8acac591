import type { ServerModule } from "../core/serverModule";

export const mediaModule = { commands: {} } satisfies ServerModule;
