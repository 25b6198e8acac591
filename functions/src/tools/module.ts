import type { ServerModule } from "../core/serverModule";

export const toolModule = { commands: {} } satisfies ServerModule;
