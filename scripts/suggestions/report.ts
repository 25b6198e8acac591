import { groupBy, mapValues, meanBy, partition } from "es-toolkit";

import type { Suggestion } from "@domain/photos/suggestion";
import { TOOL_CATALOG } from "@domain/tools/catalog";
import { NON_TOOL_KIND } from "@functions/suggestions/head";

export interface Prediction {
  kind: string;
  suggestion: Suggestion;
}

type Predicate = (prediction: Prediction) => boolean;

const findCatalogEntry = (kind: string) => TOOL_CATALOG.find(({ id }) => id === kind);

const isNamed: Predicate = ({ suggestion }) => suggestion.name !== undefined;
const isNamedRight: Predicate = (prediction) =>
  isNamed(prediction) && prediction.suggestion.name === findCatalogEntry(prediction.kind)?.name;
const isNamedWrong: Predicate = (prediction) => isNamed(prediction) && !isNamedRight(prediction);
const hasRightAlternative: Predicate = ({ kind, suggestion }) =>
  suggestion.alternatives.some(({ name }) => name === findCatalogEntry(kind)?.name);

/** The fraction of `predictions` that satisfy `predicate`, with each kind weighed equally. */
function getRate(predictions: Prediction[], predicate: Predicate): number {
  const groups = Object.values(groupBy(predictions, ({ kind }) => kind));
  return meanBy(groups, (group) => group.filter(predicate).length / group.length);
}

function formatRate(rate: number): string {
  return Number.isNaN(rate) ? "no photos" : `${(rate * 100).toFixed(1)}%`;
}

function measureTarget(
  predictions: Prediction[],
  predicate: Predicate,
  bound: "at least" | "at most",
  targetRate: number,
) {
  const rate = getRate(predictions, predicate);
  const isMet = bound === "at least" ? rate >= targetRate : rate <= targetRate;
  return {
    photos: predictions.length,
    measured: formatRate(rate),
    target: `${bound} ${formatRate(targetRate)}`,
    result: isMet ? "met" : "MISSED",
  };
}

/** `known` covers non-tools and the kinds that the classifier can name; `unknown`, other tools. */
export function summarizeTargets(known: Prediction[], unknown: Prediction[]) {
  const [nonTools, tools] = partition(known, ({ kind }) => kind === NON_TOOL_KIND);
  return {
    "Tools named right": measureTarget(tools, isNamedRight, "at least", 0.7),
    "Tools named wrong": measureTarget(tools, isNamedWrong, "at most", 0.08),
    "Untrained kinds named": measureTarget(unknown, isNamed, "at most", 0.2),
    "Non-tools named": measureTarget(nonTools, isNamed, "at most", 0.02),
  };
}

export function summarizeKinds(predictions: Prediction[]) {
  return mapValues(
    groupBy(predictions, ({ kind }) => kind),
    (group, kind) => {
      const categories = group
        .filter((prediction) => !isNamed(prediction))
        .flatMap(({ suggestion }) => suggestion.category ?? []);
      const expectedCategory = findCatalogEntry(kind)?.category;
      return {
        photos: group.length,
        right: group.filter(isNamedRight).length,
        wrong: group.filter(isNamedWrong).length,
        "right in alternatives": group.filter(hasRightAlternative).length,
        "category only": categories.length,
        "category wrong": categories.filter((category) => category !== expectedCategory).length,
      };
    },
  );
}
