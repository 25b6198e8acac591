const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

/** Matches an import of a top-level directory, by alias or by relative path. */
function matchRootDirectories(...names) {
  return `^(@|(\\.\\./)+)(${names.join("|")})(/|$)`;
}

/** Matches an import of a directory in src/, by alias or by relative path. */
function matchSourceDirectories(...names) {
  return `^(@/|(\\.\\./)+(src/)?)(${names.join("|")})(/|$)`;
}

const UNSHIPPED = "^(\\.{1,2}/)+(dev|test|bench|scripts)(/|$)";
const APP_SOURCE = "^(@/|(\\.\\./)+src/)";
const SERVER = matchRootDirectories("functions");
const PLATFORM = matchRootDirectories("platform");
const FIREBASE = "^@?firebase(/|$)";
const FIREBASE_SERVER = "^firebase-(admin|functions)";
const REACT = "^(react|expo)(-|/|$)";
const DATA_HOOKS = "^@/hooks/(?!useThemeColors$)";

function restrictImports(files, patterns) {
  const restrictions = [UNSHIPPED, ...patterns].map((regex) => ({
    regex,
    allowTypeImports: regex === DATA_HOOKS,
    message: "See the import directions in docs/architecture.md.",
  }));
  return { files, rules: { "no-restricted-imports": ["error", { patterns: restrictions }] } };
}

function restrictSourceImports(files, patterns) {
  return restrictImports(files, [SERVER, PLATFORM, FIREBASE_SERVER, ...patterns]);
}

module.exports = defineConfig([
  globalIgnores(["**/.expo", ".cache", "**/dist", "**/functions/lib", "test-results"]),
  expoConfig,
  {
    rules: {
      // tsc reports these, and they parse every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["*.ts", "{src,domain,platform,functions/src,dev,scripts}/**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  {
    files: ["index.ts", "{src,domain,platform,functions/src}/**/*.{ts,tsx}"],
    rules: { "no-console": "error" },
  },

  restrictImports(["index.ts"], [SERVER, FIREBASE]),
  restrictImports(["platform/**"], [SERVER, FIREBASE, matchSourceDirectories("app", "context")]),
  restrictImports(["functions/src/**"], [APP_SOURCE, PLATFORM, FIREBASE, REACT]),
  restrictImports(["domain/**"], [APP_SOURCE, PLATFORM, SERVER, FIREBASE, FIREBASE_SERVER, REACT]),
  restrictSourceImports(["src/**"], [FIREBASE]),
  restrictSourceImports(
    ["src/app/**"],
    [FIREBASE, matchSourceDirectories("context", "services", "lib")],
  ),
  restrictSourceImports(
    ["src/components/**"],
    [FIREBASE, DATA_HOOKS, matchSourceDirectories("app", "context", "services", "lib")],
  ),
  restrictSourceImports(["src/hooks/**"], [FIREBASE, matchSourceDirectories("app", "components")]),
  restrictSourceImports(["src/context/**"], [FIREBASE, matchSourceDirectories("app", "hooks")]),
  restrictSourceImports(
    ["src/services/**"],
    [REACT, matchSourceDirectories("app", "components", "hooks", "context")],
  ),
  restrictSourceImports(
    ["src/lib/**"],
    [matchSourceDirectories("app", "components", "hooks", "context", "services")],
  ),
  restrictSourceImports(
    ["src/{constants,types,utils}/**"],
    [FIREBASE, matchSourceDirectories("app", "components", "hooks", "context", "services")],
  ),
]);
