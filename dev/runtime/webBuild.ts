import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

import type { EmulatorAddress } from "./environment";
import { getPackageBinary, ROOT_DIRECTORY, runProcess } from "./processes";

/** Exports the dev entry for the browser into dev/dist. */
export function exportWebBuild(): Promise<void> {
  return runProcess({
    command: getPackageBinary("expo"),
    args: ["export", "--platform", "web", "--no-minify"],
    workingDirectory: "dev",
  });
}

/** Serves dev/dist until the script ends. */
export async function serveWebBuild({ host, ports }: EmulatorAddress): Promise<void> {
  const serveFile = sirv(path.join(ROOT_DIRECTORY, "dev/dist"), { single: true, etag: true });
  await once(createServer(serveFile).listen(ports.app, host), "listening");
}
