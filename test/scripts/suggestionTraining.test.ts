import { range } from "es-toolkit";

import { classifyImage } from "@functions/suggestions/classifyImage";

import { createFolds } from "../../scripts/suggestions/folds";
import { summarizeTargets } from "../../scripts/suggestions/report";
import { getTrainableKinds, trainHead } from "../../scripts/suggestions/trainHead";

const KINDS = ["pliers", "wrench", "jigsaw", "none"];

/** Examples whose embeddings cluster on one axis per kind. */
function createExamples(kind, { count = 5, source = "camera" } = {}) {
  return range(count).map((index) => ({
    kind,
    fileName: `${source}-${kind}${index}.jpg`,
    probabilities: [],
    embedding: [...KINDS.map((axisKind) => Number(axisKind === kind)), index / 100],
  }));
}

describe("trainHead", () => {
  const examples = KINDS.flatMap((kind) => createExamples(kind));

  it("names a new example of a trained kind", () => {
    const features = { probabilities: [], embedding: [0.1, 0.9, 0, 0, 0] };
    expect(classifyImage(trainHead(examples), features).name).toBe("Wrench");
  });

  it("is deterministic", () => {
    expect(trainHead(examples)).toEqual(trainHead(examples));
  });

  it("requires five distinct pictures of a kind, whatever their augmented copies", () => {
    const jigsaws = createExamples("jigsaw", { count: 4 });
    expect(getTrainableKinds([...createExamples("pliers"), ...jigsaws, ...jigsaws])).toEqual([
      "pliers",
    ]);
  });
});

describe("createFolds", () => {
  const getFoldSizes = (examples) => createFolds(examples).map((fold) => fold.length);

  it("splits a kind with two sources by source", () => {
    const examples = [...createExamples("pliers"), ...createExamples("pliers", { source: "web" })];
    expect(getFoldSizes(examples)).toEqual([5, 5, 0, 0, 0]);
  });

  it("splits a kind with one source by object", () => {
    const fileNames = ["grasp-158.jpg", "grasp-159.jpg", "grasp-163.jpg"];
    const examples = fileNames.map((fileName) => ({ kind: "hex_key", fileName }));
    expect(getFoldSizes(examples)).toEqual([2, 1, 0, 0, 0]);
  });

  it.each(["generated", "drawn"])("never scores %s pictures", (source) => {
    expect(createFolds(createExamples("jigsaw", { source })).flat()).toEqual([]);
  });
});

it("weighs each kind equally in a target", () => {
  const predictions = [
    ...range(9).map(() => ({ kind: "drill", suggestion: { name: "Drill" } })),
    { kind: "hammer", suggestion: {} },
  ];
  expect(summarizeTargets(predictions, [])["Tools named right"]).toMatchObject({
    measured: "50.0%",
    result: "MISSED",
  });
});
