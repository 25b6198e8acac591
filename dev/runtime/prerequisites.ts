import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import { LOOPBACK_HOST, type Ports } from "./environment";

export function findProgram(name: string): string | undefined {
  const { stdout } = spawnSync("sh", ["-c", 'command -v "$0"', name], { encoding: "utf8" });
  return stdout.trim() || undefined;
}

export function assertEmulatorsInstalled(): void {
  if (!findProgram("firebase")) {
    throw new Error("The Firebase CLI is missing. Install it with: npm install -g firebase-tools");
  }
  // macOS has a `java` launcher even without a runtime, so finding the program is not enough.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new Error("Java is missing. The Firestore emulator needs it: install a JDK, version 21.");
  }
}

export async function assertPortsFree(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, "listening").catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    });
    await once(server.close(), "close");
  }
}
