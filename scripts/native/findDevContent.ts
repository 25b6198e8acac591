import { PROJECT_ID } from "../../dev/runtime/environment";

export interface SourceFile {
  /** Relative to the repository root. */
  path: string;
  content: string;
}

const DEV_PATH_PATTERN = /^(dev|test|bench|scripts)\/|node_modules\/(leaflet|react-native-web)\//;
const EMULATOR_PATTERN = /localhost|127\.0\.0\.1|10\.0\.2\.2|connect\w+Emulator|_EMULATOR/;
/** An address at a domain reserved for examples and tests. */
const TEST_EMAIL_PATTERN = /[\w.+-]+@(example\.\w+|[\w.-]+\.(test|example))\b/;
const DEV_VALUES = [PROJECT_ID];

/** Describes each dev-only file, emulator address and test login in a bundle and its `sources`. */
export function findDevContent(bundle: Buffer, sources: SourceFile[]): string[] {
  const devPaths = sources.map(({ path }) => path).filter((path) => DEV_PATH_PATTERN.test(path));
  // Libraries name localhost for their own reasons, so the patterns apply to this project's code.
  const patternMatches = sources
    .filter(({ path }) => !path.includes("node_modules/"))
    .flatMap(({ path, content }) =>
      [EMULATOR_PATTERN, TEST_EMAIL_PATTERN]
        .flatMap((pattern) => pattern.exec(content)?.[0] ?? [])
        .map((match) => `${match} in ${path}`),
    );
  return [...devPaths, ...patternMatches, ...DEV_VALUES.filter((value) => bundle.includes(value))];
}
