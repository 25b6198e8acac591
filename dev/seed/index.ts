import type { Server } from "@functions/core/server";

import { callEmulator } from "../runtime/callEmulator";
import { PROJECT_ID, type Ports } from "../runtime/environment";
import { seedNeighborhood } from "./seedNeighborhood";

/** Written last. Without it, any data is from a first run that was interrupted. */
const MARKER_PATH = "devSeed/complete";

export async function seedOnFirstRun(server: Server, ports: Ports): Promise<void> {
  const marker = server.db.doc(MARKER_PATH);
  if ((await marker.get()).exists) return;

  console.log("First run: creating the sample neighborhood…");
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await callEmulator(ports.auth, "DELETE", `${projectPath}/accounts`);
  await callEmulator(ports.firestore, "DELETE", `${projectPath}/databases/(default)/documents`);

  await callEmulator(ports.hub, "PUT", "functions/disableBackgroundTriggers");
  await seedNeighborhood(server);
  await callEmulator(ports.hub, "PUT", "functions/enableBackgroundTriggers");
  await marker.set({});
}
