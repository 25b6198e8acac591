import { mapValues, omit } from "es-toolkit";

import { getDirection, getDotProduct, type Vector } from "./vectors";

/** The label of pictures that show no tool. Every other kind is the id of a catalog entry. */
export const NON_TOOL_KIND = "none";

/** How much the highest output among the other kinds lowers a kind's score. */
const MARGIN_WEIGHT = 0.3;

/** A one-versus-rest linear classifier of embeddings. */
export interface Head {
  /** The lowest score at which a kind is named. */
  minScore: number;
  meanEmbedding: Vector;
  weightsByKind: Record<string, Vector>;
}

/** Scores each tool kind. A clear match scores about 1, and a mismatch 0 or less. */
export function getHeadScores(head: Head, embedding: Vector): Record<string, number> {
  const input = getDirection(head.meanEmbedding, embedding);
  const outputs = mapValues(head.weightsByKind, (weights) => getDotProduct(weights, input));
  const scores = mapValues(outputs, (output, kind) => {
    const otherOutputs = Object.values({ ...outputs, [kind]: 0 });
    return output - MARGIN_WEIGHT * Math.max(...otherOutputs);
  });
  return omit(scores, [NON_TOOL_KIND]);
}
