const PRINTED_LOG_LINE_COUNT = 12;

/** Adds `error` to `report`, and prints it at once with the last lines of `log`. */
export function recordViolation(report, seed, error, log = []) {
  report.violations.push(`Seed ${seed}: ${error.message}`);
  const lines = [`Violation with seed ${seed}:`, ...log.slice(-PRINTED_LOG_LINE_COUNT), ""];
  console.error(lines.join("\n"), error);
}
