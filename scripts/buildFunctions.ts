import path from "node:path";

import { build, type BuildOptions } from "esbuild";

import functionsPackage from "../functions/package.json";

const ENTRIES = {
  production: { entryPoint: "functions/src/index.ts", outfile: "functions/lib/index.js" },
  dev: { entryPoint: "dev/functions/index.ts", outfile: "dev/functions/lib/index.js" },
};

type EntryName = keyof typeof ENTRIES;

const ROOT_DIRECTORY = path.resolve(__dirname, "..");

/**
 * Inlines all but the dependencies of functions/package.json: domain/ lies outside the deployed
 * directory, and libraries of many small files load faster from one.
 */
export function getFunctionsBuildOptions(entryName: EntryName): BuildOptions {
  const { entryPoint, outfile } = ENTRIES[entryName];
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    external: Object.keys(functionsPackage.dependencies),
    platform: "node",
    target: "node20",
  };
}

/** Bundles an entry of the Cloud Functions, and returns the bundle's path. */
export async function buildFunctions(entryName: EntryName): Promise<string> {
  await build(getFunctionsBuildOptions(entryName));
  return path.join(ROOT_DIRECTORY, ENTRIES[entryName].outfile);
}
