import { createHash } from "node:crypto";

import { countBy, groupBy, meanBy, range, sortBy, uniqBy } from "es-toolkit";

import { IMAGENET_INDEX_BY_KIND } from "@functions/suggestions/classifyImage";
import { getHeadScores, NON_TOOL_KIND, type Head } from "@functions/suggestions/head";
import {
  addScaledVector,
  getDirection,
  getDotProduct,
  getMeanVector,
  type Vector,
} from "@functions/suggestions/vectors";

import { getSource, isRealPhoto, type Example } from "./pictures";

/** The pictures of a rarer kind serve only as negatives. */
export const MIN_PICTURES_PER_KIND = 5;
const PENALTY_PER_EXAMPLE = 0.025;
const MIN_PENALTY = 0.25;
const EPOCH_COUNT = 10;
/** A photo scores lower than the drawings that its kind was learned from; this compensates. */
const DRAWN_TARGET = 1.3;

/** Below the product's 20% limit, since the backbone's own classes name a few more. */
const UNKNOWN_KIND_MAX_NAMED_RATE = 0.17;

interface Sample {
  kind: string;
  /** A unit vector. */
  input: Vector;
  /** The output to fit for its own kind. */
  target: number;
  penalty: number;
}

/** Each epoch is shuffled anew, since a fixed order converges slowly. Hashes make it repeatable. */
function createSchedule(samples: Sample[]): Sample[] {
  return range(EPOCH_COUNT).flatMap((epoch) => {
    const keyedSamples = samples.map((sample, index) => ({
      sample,
      key: createHash("sha256").update(`${epoch}:${index}`).digest("hex"),
    }));
    return sortBy(keyedSamples, ["key"]).map(({ sample }) => sample);
  });
}

/** Ridge regression of `targetKind` against the rest, by dual coordinate descent. */
function fitWeights(schedule: Sample[], targetKind: string, dimension: number): Vector {
  const weights = new Float64Array(dimension);
  const duals = new Map<Sample, number>();
  for (const sample of schedule) {
    const { kind, input, target, penalty } = sample;
    const dual = duals.get(sample) ?? 0;
    const residual = (kind === targetKind ? target : 0) - getDotProduct(weights, input);
    const step = (residual - penalty * dual) / (1 + penalty);
    duals.set(sample, dual + step);
    addScaledVector(weights, input, step);
  }
  return weights;
}

export function getTrainableKinds(examples: Example[]): string[] {
  return Object.entries(groupBy(examples, ({ kind }) => kind))
    .filter(
      ([, group]) => uniqBy(group, ({ fileName }) => fileName).length >= MIN_PICTURES_PER_KIND,
    )
    .map(([kind]) => kind);
}

/** Grows with `exampleCount`, which weighs kinds equally. Non-tools vary most and get the least. */
function getRidgePenalty(kind: string, exampleCount: number): number {
  if (kind === NON_TOOL_KIND) return MIN_PENALTY;
  return Math.max(MIN_PENALTY, PENALTY_PER_EXAMPLE * exampleCount);
}

function fitUncalibratedHead(examples: Example[]): Head {
  const kinds = getTrainableKinds(examples);
  const countByKind = countBy(examples, ({ kind }) => kind);
  const meanEmbedding = getMeanVector(examples.map(({ embedding }) => embedding));
  const samples = examples.map(({ kind, fileName, embedding }) => ({
    kind,
    target: kind !== NON_TOOL_KIND && getSource(fileName) === "drawn" ? DRAWN_TARGET : 1,
    input: getDirection(meanEmbedding, embedding),
    penalty: getRidgePenalty(kind, countByKind[kind] ?? 0),
  }));
  const schedule = createSchedule(samples);
  const weightsByKind = Object.fromEntries(
    kinds.map((kind) => [kind, fitWeights(schedule, kind, meanEmbedding.length)]),
  );
  return { minScore: 0, meanEmbedding, weightsByKind };
}

/** The real tool photos by kind, without the kinds that the backbone knows regardless. */
export function groupExcludablePhotos(examples: Example[]): Record<string, Example[]> {
  const isExcludable = ({ kind }: Example) =>
    kind !== NON_TOOL_KIND && !(kind in IMAGENET_INDEX_BY_KIND);
  return groupBy(examples.filter(isRealPhoto).filter(isExcludable), ({ kind }) => kind);
}

/** Excludes each kind in turn, and returns the lowest score that few of its photos then reach. */
function calibrateMinScore(examples: Example[]): number {
  const topScoresPerKind = Object.entries(groupExcludablePhotos(examples))
    .filter(([, photos]) => photos.length >= MIN_PICTURES_PER_KIND)
    .map(([excludedKind, photos]) => {
      const head = fitUncalibratedHead(examples.filter(({ kind }) => kind !== excludedKind));
      return photos.map(({ embedding }) =>
        Math.max(...Object.values(getHeadScores(head, embedding))),
      );
    });
  const getNamedRate = (minScore: number) =>
    meanBy(topScoresPerKind, (scores) => meanBy(scores, (score) => Number(score >= minScore)));

  const minScores = range(100).map((percent) => percent / 100);
  return minScores.find((minScore) => getNamedRate(minScore) <= UNKNOWN_KIND_MAX_NAMED_RATE) ?? 1;
}

/** Fits the weights and the naming threshold from `examples` alone. Deterministic. */
export function trainHead(examples: Example[]): Head {
  return { ...fitUncalibratedHead(examples), minScore: calibrateMinScore(examples) };
}
