const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@(domain|platform)/(.*)$": "<rootDir>/$1/$2",
  "^@functions/(.*)$": "<rootDir>/functions/src/$1",
};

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
    transform: { "\\.css$": ["<rootDir>/test/support/nativeStylesTransformer.js", { platform }] },
    setupFilesAfterEnv: ["<rootDir>/test/support/setupNative.ts"],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...["domain", "services", "rules", "functions", "scripts"].map(createNodeProject),
    ...["ios", "android"].map(createNativeProject),
  ],
};
