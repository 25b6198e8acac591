// Checks what ships, as far as that is possible without a native SDK.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { buildSync } from "esbuild";

import { getFunctionsBuildOptions } from "../buildFunctions";
import { checkConfig } from "./checkConfig";
import { findDevContent, type SourceFile } from "./findDevContent";
import { ROOT_DIRECTORY, runExpo } from "./runExpo";

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 9;
const HERMES_MAGIC_HEX = "c61fbc03c103191f";
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist/native");

type Platform = "android" | "ios";

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function checkBundle(name: string, bundle: Buffer, sources: SourceFile[]): void {
  const sizeMb = bundle.length / BYTES_PER_MB;
  console.log(`${name}: ${sizeMb.toFixed(2)} MB from ${sources.length} modules`);
  assert.ok(sizeMb < MAX_BUNDLE_MB, `The ${name} bundle must be under ${MAX_BUNDLE_MB} MB.`);
  const findings = findDevContent(bundle, sources);
  assert.ok(findings.length === 0, `The ${name} bundle contains:\n${findings.join("\n")}`);
}

function checkAppBundle(platform: Platform): void {
  const metadata = JSON.parse(readOutputFile("metadata.json").toString()) as ExportMetadata;
  const bundlePath = metadata.fileMetadata[platform].bundle;
  const bundle = readOutputFile(bundlePath);
  assert.equal(
    bundle.toString("hex", 0, 8),
    HERMES_MAGIC_HEX,
    `${bundlePath} is not Hermes bytecode.`,
  );

  const sourceMap = JSON.parse(readOutputFile(`${bundlePath}.map`).toString()) as SourceMap;
  assert.ok(sourceMap.sources.includes("/index.ts"), `${bundlePath} lacks the production entry.`);
  const sources = sourceMap.sources.map((sourcePath, index) => ({
    path: sourcePath.replace(/^\//, ""),
    content: sourceMap.sourcesContent[index] ?? "",
  }));
  checkBundle(platform, bundle, sources);
}

function checkFunctionsBundle(): void {
  const options = getFunctionsBuildOptions("production");
  const { metafile, outputFiles } = buildSync({ ...options, metafile: true, write: false });
  const sources = Object.keys(metafile.inputs).map((sourcePath) => ({
    path: sourcePath,
    content: readFileSync(path.join(ROOT_DIRECTORY, sourcePath), "utf8"),
  }));
  checkBundle("functions", Buffer.concat(outputFiles.map((file) => file.contents)), sources);
}

checkConfig();
checkFunctionsBundle();
runExpo("export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY);
checkAppBundle("android");
checkAppBundle("ios");
console.log("The native config and all three bundles passed.");
