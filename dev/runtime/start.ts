import { mkdir } from "node:fs/promises";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { context as createBuildContext } from "esbuild";
import { initializeApp } from "firebase-admin/app";

import type { Mail } from "@functions/adapters/mailSender";
import { createServer, type Server } from "@functions/core/server";
import { runScheduledTasks } from "@functions/dispatch/runScheduledTasks";

import { getFunctionsBuildOptions } from "../../scripts/buildFunctions";
import { resolvePhotoModel } from "../../scripts/suggestions/resolvePhotoModel";
import { createDevServerAdapters, MAILBOX_COLLECTION } from "../functions/adapters";
import { seedOnFirstRun } from "../seed";
import { getEmail, MEMBER_KEYS, MEMBERS } from "../seed/members";
import { TEST_PASSWORD } from "../testLogins";
import { startEmulators } from "./emulators";
import { DEV_PORTS, getAppUrl, LOOPBACK_HOST, type EmulatorAddress } from "./environment";
import { getPackageBinary, CACHE_DIRECTORY, startService } from "./processes";
import { addCleanup, runScript } from "./script";

const SCHEDULE_TICK_MS = 60_000;

function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanAddress) throw new Error("--lan needs a network connection, and there is none.");
  return lanAddress.address;
}

function startExpo(address: EmulatorAddress) {
  const hostFlag = address.host === LOOPBACK_HOST ? "--localhost" : "--lan";
  return startService({
    name: "expo",
    command: getPackageBinary("expo"),
    args: ["start", hostFlag, "--port", String(address.ports.app)],
    workingDirectory: "dev",
    env: {
      EXPO_PUBLIC_APP_URL: getAppUrl(address),
      EXPO_PUBLIC_MEDIA_STORE: process.env.MEDIA_STORE,
    },
    readyPattern: /Waiting on http/,
    printPattern: /\b(ERROR|Bundling failed|Unable to resolve)\b/,
  });
}

/** The emulators run no schedules. */
function startScheduleTicker(server: Server): void {
  const runTick = () => void runScheduledTasks(server).catch(console.error);
  const timer = setInterval(runTick, SCHEDULE_TICK_MS);
  addCleanup(() => clearInterval(timer));
  runTick();
}

function printNewMail({ db }: Server): void {
  const newMail = db.collection(MAILBOX_COLLECTION).where("sentAt", ">", new Date());
  const unsubscribe = newMail.onSnapshot((snapshot) => {
    for (const change of snapshot.docChanges()) {
      const { to, subject, text } = change.doc.data() as Mail;
      console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
    }
  });
  addCleanup(unsubscribe);
}

function printWelcome(address: EmulatorAddress): void {
  const { host, ports } = address;
  console.log(`\nOverfence is running at ${getAppUrl(address)}`);
  if (host !== LOOPBACK_HOST) console.log(`In Expo Go, open exp://${host}:${ports.app}`);
  console.log(`\nTest logins, all with the password "${TEST_PASSWORD}":`);
  for (const key of MEMBER_KEYS) {
    console.log(`  ${getEmail(key).padEnd(24)}${MEMBERS[key].displayName}`);
  }
  console.log("\nPress Ctrl-C to stop. The data is kept for the next run.\n");
}

async function startDevEnvironment(): Promise<void> {
  const { values: flags } = parseArgs({ options: { lan: { type: "boolean" } } });
  const address = { host: flags.lan ? getLanHost() : LOOPBACK_HOST, ports: DEV_PORTS };
  // Stored photo URLs contain the host and port, so each address has its own data.
  const dataDirectory = path.join(CACHE_DIRECTORY, `data/${address.host}-${address.ports.app}`);
  await mkdir(dataDirectory, { recursive: true });

  resolvePhotoModel().catch((error: Error) =>
    console.warn(`Photo suggestions are off. ${error.message}`),
  );

  console.log("Starting the Firebase emulators and Expo…");
  const emulators = await startEmulators(address, { dataDirectory });
  const server = createServer(initializeApp(), createDevServerAdapters);
  await seedOnFirstRun(server, address.ports);
  const expo = await startExpo(address);

  const functionsBuild = await createBuildContext(getFunctionsBuildOptions("dev"));
  await functionsBuild.watch();
  startScheduleTicker(server);
  printNewMail(server);

  printWelcome(address);
  await Promise.race([emulators.failure, expo.failure]);
}

runScript(startDevEnvironment, 0);
