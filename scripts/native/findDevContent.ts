import { PROJECT_ID } from "../../dev/runtime/environment";
import { TEST_EMAIL_DOMAIN, TEST_PASSWORD } from "../../dev/testLogins";

export interface SourceFile {
  /** Relative to the repository root. */
  path: string;
  content: string;
}

const DEV_PATH_PATTERN = /^(dev|test|bench|scripts)\/|node_modules\/(leaflet|react-native-web)\//;
const EMULATOR_PATTERN = /localhost|127\.0\.0\.1|10\.0\.2\.2|connect\w+Emulator|_EMULATOR/g;
const DEV_VALUES = [PROJECT_ID, TEST_EMAIL_DOMAIN, TEST_PASSWORD];

/** Describes each dev-only file, emulator address and test login in a bundle and its `sources`. */
export function findDevContent(bundle: Buffer, sources: SourceFile[]): string[] {
  const devPaths = sources.map(({ path }) => path).filter((path) => DEV_PATH_PATTERN.test(path));
  // Libraries name localhost for their own reasons, so the pattern applies to this project's code.
  const emulatorReferences = sources
    .filter(({ path }) => !path.includes("node_modules/"))
    .flatMap(({ path, content }) =>
      (content.match(EMULATOR_PATTERN) ?? []).map((match) => `${match} in ${path}`),
    );
  return [
    ...devPaths,
    ...emulatorReferences,
    ...DEV_VALUES.filter((value) => bundle.includes(value)),
  ];
}
