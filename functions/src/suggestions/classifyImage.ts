import { mapValues, orderBy } from "es-toolkit";

import type { SuggestedTool, Suggestion } from "@domain/photos/suggestion";
import { getCatalogEntry } from "@domain/tools/catalog";

import type { ImageFeatures } from "./backbone";
import { getHeadScores, type Head } from "./head";

/** The tools among the backbone's own classes. */
export const IMAGENET_INDEX_BY_KIND = {
  axe: 596,
  broom: 462,
  chainsaw: 491,
  drill: 740,
  hammer: 587,
  hand_plane: 726,
  lawn_mower: 621,
  mop: 840,
  screwdriver: 784,
  shovel: 792,
  vacuum: 882,
  wheelbarrow: 428,
};

// The backbone is overconfident: it gives many circular saws 0.99 for "chainsaw".
const BACKBONE_CANDIDATE_PROBABILITY = 0.3;
const BACKBONE_NAME_PROBABILITY = 0.995;
const BACKBONE_OVERRIDE_PROBABILITY = 0.999;

/** The fraction of `minScore` from which an unnamed image gets alternatives and a category. */
const PLAUSIBLE_SCORE_RATIO = 0.6;
const ALTERNATIVE_COUNT = 2;

export const EMPTY_SUGGESTION: Suggestion = { confidence: 0, alternatives: [] };

interface Candidate {
  kind: string;
  score: number;
}

/** Converts a backbone `probability` to the scale of the head's scores. */
function getBackboneScore(probability: number, minScore: number): number {
  if (probability >= BACKBONE_OVERRIDE_PROBABILITY) return probability;
  return (minScore * probability) / BACKBONE_NAME_PROBABILITY;
}

/** Ranks every kind, best first. The backbone scores only the kinds that the head lacks. */
function rankCandidates(head: Head, { probabilities, embedding }: ImageFeatures): Candidate[] {
  const probabilityByKind = mapValues(IMAGENET_INDEX_BY_KIND, (index) => probabilities[index] ?? 0);
  const backboneCandidates = Object.entries(probabilityByKind)
    .filter(([kind]) => !(kind in head.weightsByKind))
    .filter(([, probability]) => probability >= BACKBONE_CANDIDATE_PROBABILITY)
    .map(([kind, probability]) => ({ kind, score: getBackboneScore(probability, head.minScore) }));
  const headScores = getHeadScores(head, embedding);
  const headCandidates = Object.entries(headScores).map(([kind, score]) => ({ kind, score }));
  return orderBy([...backboneCandidates, ...headCandidates], ["score"], ["desc"]);
}

function getSuggestedTool({ kind }: Candidate): SuggestedTool {
  const { name, description, category } = getCatalogEntry(kind);
  return { name, description, category };
}

/** A wrong name is worse than none, so below `head.minScore` it gives at most a category. */
export function classifyImage(head: Head, features: ImageFeatures): Suggestion {
  const [best, ...others] = rankCandidates(head, features);
  if (!best || best.score < head.minScore * PLAUSIBLE_SCORE_RATIO) return EMPTY_SUGGESTION;

  const bestTool = getSuggestedTool(best);
  const otherTools = others.slice(0, ALTERNATIVE_COUNT).map(getSuggestedTool);
  const confidence = Math.min(1, best.score);
  if (best.score >= head.minScore) return { ...bestTool, confidence, alternatives: otherTools };

  const { category } = bestTool;
  const alternatives = [bestTool, ...otherTools].slice(0, ALTERNATIVE_COUNT);
  const isCategoryShared = alternatives.every((tool) => tool.category === category);
  return isCategoryShared ? { category, confidence, alternatives } : { confidence, alternatives };
}
