import type { ServerModule } from "../core/serverModule";
import { sweepUnusedPhotos } from "./deletePhotos";

export const mediaModule = { scheduledTasks: [sweepUnusedPhotos] } satisfies ServerModule;
