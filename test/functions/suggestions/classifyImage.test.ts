import { TOOL_CATALOG } from "@domain/tools/catalog";
import {
  classifyImage,
  EMPTY_SUGGESTION,
  IMAGENET_INDEX_BY_KIND,
} from "@functions/suggestions/classifyImage";
import { NON_TOOL_KIND } from "@functions/suggestions/head";
import trainedHead from "@functions/suggestions/trainedHead.json";

/** Classifies with a one-dimensional head whose outputs are `scores`. */
function classifyScores(scores, { chainsawProbability = 0 } = {}) {
  const weights = Object.entries(scores).map(([kind, score]) => [kind, [score]]);
  const head = { minScore: 0.4, meanEmbedding: [0], weightsByKind: Object.fromEntries(weights) };
  const probabilities = { [IMAGENET_INDEX_BY_KIND.chainsaw]: chainsawProbability };
  return classifyImage(head, { embedding: [1], probabilities });
}

const getAlternativeNames = ({ alternatives }) => alternatives.map(({ name }) => name);

it("fills every field from the catalog when the score is high", () => {
  expect(classifyScores({ drill: 0.8 })).toMatchObject({
    name: "Drill",
    category: "power",
    description: expect.stringContaining("holes"),
    confidence: 0.8,
  });
});

it("offers the next two kinds as alternatives", () => {
  const suggestion = classifyScores({ pliers: 0.05, glue_gun: 0.1, drill: 0.8, nail_gun: 0.2 });
  expect(getAlternativeNames(suggestion)).toEqual(["Nail Gun", "Glue Gun"]);
});

it("gives only the category when two uncertain kinds share it", () => {
  const suggestion = classifyScores({ drill: 0.39, nail_gun: 0.2 });
  expect(suggestion.category).toBe("power");
  expect(suggestion.name).toBeUndefined();
});

it("gives only alternatives when two uncertain kinds differ in category", () => {
  const suggestion = classifyScores({ drill: 0.39, hammer: 0.2 });
  expect(suggestion.category).toBeUndefined();
  expect(getAlternativeNames(suggestion)).toEqual(["Drill", "Hammer"]);
});

it("gives nothing when every score is low", () => {
  expect(classifyScores({ drill: 0.1 })).toEqual(EMPTY_SUGGESTION);
});

it.each([NON_TOOL_KIND, "nail_gun"])("withholds the name when %p scores nearly as high", (kind) => {
  expect(classifyScores({ drill: 0.5, [kind]: 0.45 }).name).toBeUndefined();
});

it.each([
  [0.99, 0.1, undefined],
  [0.996, 0.1, "Chainsaw"],
  [0.996, 0.6, "Circular Saw"],
  [0.9995, 0.6, "Chainsaw"],
])(
  "resolves chainsaw probability %p against circular saw score %p as %p",
  (chainsawProbability, score, expectedName) => {
    const suggestion = classifyScores({ circular_saw: score }, { chainsawProbability });
    expect(suggestion.name).toBe(expectedName);
  },
);

it("has a catalog entry for every kind that it can name", () => {
  const kinds = Object.keys({ ...trainedHead.weightsByKind, ...IMAGENET_INDEX_BY_KIND });
  const catalogIds = TOOL_CATALOG.map(({ id }) => id);
  expect(kinds.filter((kind) => !catalogIds.includes(kind))).toEqual([NON_TOOL_KIND]);
});
