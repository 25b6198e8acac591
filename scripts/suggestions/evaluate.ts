import { parseArgs } from "node:util";

import { difference, partition } from "es-toolkit";

import { classifyImage, IMAGENET_INDEX_BY_KIND } from "@functions/suggestions/classifyImage";
import type { Head } from "@functions/suggestions/head";
import trainedHead from "@functions/suggestions/trainedHead.json";

import { runScript } from "../../dev/runtime/script";
import { createFolds } from "./folds";
import { extractExamples, isRealPhoto, readPictures, type Example } from "./pictures";
import { summarizeKinds, summarizeTargets, type Prediction } from "./report";
import { getTrainableKinds, groupExcludablePhotos, trainHead } from "./trainHead";
import { loadTrainingExamples } from "./trainingExamples";

type Evaluation = [known: Prediction[], unknown: Prediction[]];

function classifyPhotos(head: Head, photos: Example[]): Prediction[] {
  return photos.map((photo) => ({ kind: photo.kind, suggestion: classifyImage(head, photo) }));
}

function isKnownKind(kind: string, headKinds: string[]): boolean {
  return headKinds.includes(kind) || kind in IMAGENET_INDEX_BY_KIND;
}

/** Scores each real photo with weights and a threshold that were fitted without it. */
async function runCrossValidation(directory: string): Promise<Evaluation> {
  const examples = await loadTrainingExamples(directory);
  const headKinds = getTrainableKinds(examples);

  const known = createFolds(examples)
    .flatMap((photos) => classifyPhotos(trainHead(difference(examples, photos)), photos))
    .filter(({ kind }) => isKnownKind(kind, headKinds));
  const unknown = Object.entries(groupExcludablePhotos(examples)).flatMap(
    ([excludedKind, photos]) =>
      classifyPhotos(trainHead(examples.filter(({ kind }) => kind !== excludedKind)), photos),
  );
  return [known, unknown];
}

/** Scores the committed head. `directory` must hold none of its training pictures. */
async function evaluateHoldout(directory: string): Promise<Evaluation> {
  const examples = await extractExamples(await readPictures(directory));
  const predictions = classifyPhotos(trainedHead, examples.filter(isRealPhoto));
  const headKinds = Object.keys(trainedHead.weightsByKind);
  return partition(predictions, ({ kind }) => isKnownKind(kind, headKinds));
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { holdout: { type: "boolean" } },
  });
  const [directory] = positionals;
  if (!directory) throw new Error("Usage: npm run eval:suggestions -- DIRECTORY [--holdout]");

  const evaluateDirectory = values.holdout ? evaluateHoldout : runCrossValidation;
  const [known, unknown] = await evaluateDirectory(directory);
  console.log("Kinds that it can name, and non-tools");
  console.table(summarizeKinds(known));
  console.log("Kinds absent from training");
  console.table(summarizeKinds(unknown), ["photos", "wrong", "category only", "category wrong"]);
  console.log("Targets, with each kind weighed equally");
  console.table(summarizeTargets(known, unknown));
}

runScript(main);
