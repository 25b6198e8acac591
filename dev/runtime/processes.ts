import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream, mkdirSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";

import { OFFLINE_ENVIRONMENT } from "./environment";
import { addCleanup } from "./script";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache");

interface ProcessOptions {
  command: string;
  args: string[];
  /** Relative to the repository root. */
  workingDirectory?: string;
  env?: Record<string, string | undefined>;
}

interface ServiceOptions extends ProcessOptions {
  /** Names the service in errors, and its log file in .cache/. */
  name: string;
  readyPattern: RegExp;
  /** Output lines that also go to the terminal. */
  printPattern?: RegExp;
}

export function getPackageBinary(name: string): string {
  return path.join(ROOT_DIRECTORY, "node_modules/.bin", name);
}

/** The child gets its own process group, so it receives exactly one SIGINT: the cleanup's. */
function spawnChild({ command, args, workingDirectory = ".", env }: ProcessOptions) {
  const child = spawn(command, args, {
    cwd: path.join(ROOT_DIRECTORY, workingDirectory),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  const exitCode = once(child, "exit").then(([code]) => code as number | null);
  async function stop() {
    child.kill("SIGINT");
    await exitCode;
  }
  addCleanup(stop);
  return { child, exitCode, stop };
}

/** Runs a command to its end, with its output on the terminal. Rejects on a non-zero exit code. */
export async function runProcess(options: ProcessOptions): Promise<void> {
  const { child, exitCode } = spawnChild(options);
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);
  const code = await exitCode;
  if (code !== 0) throw new Error(`${path.basename(options.command)} exited with code ${code}.`);
}

export interface Service {
  /** Rejects when the process ends. */
  failure: Promise<never>;
  stop: () => Promise<void>;
}

/** Starts a long-running process, and resolves once a line of its output matches `readyPattern`. */
export async function startService(options: ServiceOptions): Promise<Service> {
  const { name, readyPattern, printPattern } = options;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const log = createWriteStream(path.join(CACHE_DIRECTORY, `${name}.log`));
  const { child, exitCode, stop } = spawnChild(options);

  const failure = exitCode.then((code) => {
    throw new Error(`${name} exited with code ${code}. See .cache/${name}.log.`);
  });
  const readiness = new Promise<void>((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        log.write(`${line}\n`);
        if (printPattern?.test(line)) console.log(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
  await Promise.race([readiness, failure]);
  return { failure, stop };
}
