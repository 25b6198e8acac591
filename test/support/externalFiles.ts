import { readFileSync } from "node:fs";
import path from "node:path";

/** `describe` for tests that need external files. Skips, and says so, when a variable is unset. */
export function describeWithEnvironment(variableNames, title, defineTests) {
  const missingNames = variableNames.filter((name) => !process.env[name]);
  if (missingNames.length === 0) return describe(title, defineTests);
  process.stderr.write(`Skipping "${title}": set ${missingNames.join(" and ")} to run it.\n`);
  return describe.skip(title, defineTests);
}

export function readExternalPhoto(relativePath) {
  return readFileSync(path.join(process.env.PHOTO_DATA_DIRECTORY, relativePath));
}
