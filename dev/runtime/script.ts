import { once } from "es-toolkit";

const SIGINT_EXIT_CODE = 130;

const cleanups: (() => unknown)[] = [];

/** Registers work for the end of the script. Cleanups run in reverse order. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

const exitAfterCleanups = once(async (exitCode: number, message?: string) => {
  if (message) console.error(message);
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup();
  process.exit(exitCode);
});

/** Runs `main`, then the cleanups, also after an error or Ctrl-C. An error prints as one line. */
export function runScript(
  main: () => Promise<unknown>,
  interruptExitCode = SIGINT_EXIT_CODE,
): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void exitAfterCleanups(interruptExitCode));
  }
  main().then(
    () => exitAfterCleanups(Number(process.exitCode ?? 0)),
    (error) => exitAfterCleanups(1, error instanceof Error ? error.message : String(error)),
  );
}
