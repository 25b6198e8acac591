import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import devConfig from "../../firebase.dev.json";
import { buildFunctions } from "../../scripts/buildFunctions";
import { getPhotoModelPath } from "../../scripts/suggestions/resolvePhotoModel";
import {
  getAdminEnvironment,
  LOOPBACK_HOST,
  PROJECT_ID,
  type EmulatorAddress,
} from "./environment";
import { assertEmulatorsInstalled, assertPortsFree } from "./prerequisites";
import { ROOT_DIRECTORY, startService, type Service } from "./processes";
import { addCleanup } from "./script";

interface EmulatorOptions {
  only?: ("auth" | "firestore" | "functions")[];
  /** Where to load the data from, and to save it on exit. Without it, no data is kept. */
  dataDirectory?: string;
}

/** The CLI takes ports only from a config file, which must sit beside the files that it names. */
async function writeConfig({ host: publicHost, ports }: EmulatorAddress): Promise<string> {
  const host = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : "0.0.0.0";
  const emulators = {
    ui: { enabled: false },
    singleProjectMode: false,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
  };
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${ports.hub}.json`);
  await writeFile(configPath, JSON.stringify({ ...devConfig, emulators }));
  addCleanup(() => rm(configPath, { force: true }));
  return configPath;
}

/** Starts the emulators until the script ends, and points this process's firebase-admin at them. */
export async function startEmulators(
  address: EmulatorAddress,
  { only = ["auth", "firestore", "functions"], dataDirectory }: EmulatorOptions = {},
): Promise<Service> {
  assertEmulatorsInstalled();
  await assertPortsFree(address.ports);
  if (only.includes("functions")) await buildFunctions("dev");
  const configPath = await writeConfig(address);

  // The CLI locates its hub by project id in TMPDIR. Sharing it would export another run's data.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "overfence-"));
  addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  Object.assign(process.env, getAdminEnvironment(address.ports, address.host));
  return startService({
    name: `emulators-${address.ports.hub}`,
    command: "firebase",
    args: [
      "emulators:start",
      ...["--project", PROJECT_ID, "--config", configPath, "--only", only.join(",")],
      ...(dataDirectory ? ["--import", dataDirectory, "--export-on-exit"] : []),
    ],
    // With CI set, the CLI neither prompts nor fetches its message of the day.
    env: {
      CI: "true",
      TMPDIR: temporaryDirectory,
      PHOTO_MODEL: getPhotoModelPath(),
      FUNCTIONS_DISCOVERY_TIMEOUT: "60",
    },
    readyPattern: /All emulators ready/,
    printPattern:
      /Unhandled error|Failed to load function|Your function was killed|Export failed|suggestions are off/,
  });
}
