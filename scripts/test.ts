import { startEmulators } from "../dev/runtime/emulators";
import { TEST_ADDRESS } from "../dev/runtime/environment";
import { getPackageBinary, runProcess } from "../dev/runtime/processes";
import { runScript } from "../dev/runtime/script";
import { exportWebBuild, serveWebBuild } from "../dev/runtime/webBuild";

/** Usage: test.ts all | jest [jest arguments] | playwright [playwright arguments] */
const [suite, ...runnerArgs] = process.argv.slice(2);
const includesJest = suite !== "playwright";
const includesPlaywright = suite !== "jest";

/** A failure sets the exit code, and lets the other runner report too. */
async function runTestRunner(name: string, args: string[]): Promise<void> {
  await runProcess({ command: getPackageBinary(name), args }).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

async function startEmulatorsAndRunJest(): Promise<void> {
  await startEmulators(TEST_ADDRESS);
  if (includesJest) await runTestRunner("jest", runnerArgs);
}

async function runTests(): Promise<void> {
  await Promise.all([startEmulatorsAndRunJest(), includesPlaywright && exportWebBuild()]);
  if (includesPlaywright) {
    await serveWebBuild(TEST_ADDRESS);
    await runTestRunner("playwright", ["test", ...runnerArgs]);
  }
}

runScript(runTests);
