import { writeFile } from "node:fs/promises";

import { round } from "es-toolkit";

import { runScript } from "../../dev/runtime/script";
import { trainHead } from "./trainHead";
import { loadTrainingExamples } from "./trainingExamples";

const OUTPUT_PATH = "functions/src/suggestions/trainedHead.json";
const DECIMAL_PLACES = 3;

function serializeValue(_key: string, value: unknown): unknown {
  if (value instanceof Float64Array) return [...value];
  return typeof value === "number" ? round(value, DECIMAL_PLACES) : value;
}

async function main(): Promise<void> {
  const [directory] = process.argv.slice(2);
  if (!directory) throw new Error("Usage: npm run train:suggestions -- DIRECTORY");

  const head = trainHead(await loadTrainingExamples(directory));
  await writeFile(OUTPUT_PATH, `${JSON.stringify(head, serializeValue)}\n`);
  const kinds = Object.keys(head.weightsByKind).join(", ");
  console.log(`Wrote ${OUTPUT_PATH} with minScore ${head.minScore} and the kinds ${kinds}.`);
}

runScript(main);
