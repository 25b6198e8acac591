import type { ServerModule } from "../core/serverModule";

export const loanModule = { commands: {} } satisfies ServerModule;
