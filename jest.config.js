const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@(domain|platform)/(.*)$": "<rootDir>/$1/$2",
  "^@functions/(.*)$": "<rootDir>/functions/src/$1",
};

/** Name prefixes of packages that need Babel's React Native preset. */
const NATIVE_PACKAGES = "react-native|react-navigation|standard-navigation|expo|shopify";
/** Name prefixes of packages that resolve to plain ES modules, which SWC converts faster. */
const ESM_PACKAGES = "firebase|kdbush|nanoid|supercluster";

function createNodeProject(name) {
  return {
    displayName: name,
    roots: [`<rootDir>/test/${name}`],
    testEnvironment: "node",
    transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
    setupFiles: ["<rootDir>/test/support/setupNode.ts"],
    moduleNameMapper,
  };
}

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/app"],
    transformIgnorePatterns: [
      `/node_modules/(?!@?(${NATIVE_PACKAGES}|${ESM_PACKAGES}))`,
      "/node_modules/(@react-native/babel-preset|react-native-reanimated/plugin)/",
    ],
    transform: {
      [`/node_modules/@?(${ESM_PACKAGES})/.+\\.m?js$`]: "@swc/jest",
      "\\.css$": ["<rootDir>/test/support/nativeStylesTransformer.js", { platform }],
    },
    setupFilesAfterEnv: ["<rootDir>/test/support/setupNative.ts"],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  // Most tests wait on the emulators, so no core needs to stay free.
  maxWorkers: "100%",
  testSequencer: "./test/support/screensFirstSequencer.js",
  projects: [
    ...["domain", "services", "rules", "functions", "scripts"].map(createNodeProject),
    ...["ios", "android"].map(createNativeProject),
  ],
};
