import { runInThisContext } from "node:vm";

import { processPhoto } from "@functions/media/processPhoto";
import { createPhotoClassifier } from "@functions/suggestions/photoClassifier";

import { describeWithEnvironment, readExternalPhoto } from "../../support/externalFiles";
import { createImage } from "../../support/photos";

// Jest's sandbox has its own Float32Array, and onnxruntime checks native outputs with instanceof.
globalThis.Float32Array = runInThisContext("Float32Array");

const classifier = createPhotoClassifier(process.env.PHOTO_MODEL);

async function classifyFile(file) {
  const { thumbnail } = await processPhoto(file);
  return classifier.classify(thumbnail);
}

describeWithEnvironment(["PHOTO_MODEL"], "the real model on generated images", () => {
  it("names a ladder", async () => {
    const rails = "M125 20L95 285 M175 20L205 285";
    const rungs = "M121 50h58 M116 100h68 M110 150h80 M104 200h92 M99 250h102";
    const svg = `<svg width="300" height="300">
      <path d="${rails} ${rungs}" stroke="gray" stroke-width="8"/>
    </svg>`;
    const image = createImage({ width: 300, height: 300, background: "white" });
    const file = await image
      .composite([{ input: Buffer.from(svg) }])
      .png()
      .toBuffer();
    expect(await classifyFile(file)).toMatchObject({ name: "Ladder", category: "ladder" });
  });

  it.each(["black", "white", "orange"])("gives a blank %s image no name", async (background) => {
    const suggestion = await classifyFile(await createImage({ background }).png().toBuffer());
    expect(suggestion.name).toBeUndefined();
  });
});

// The head was trained on tool-photos, so these check the pipeline and not its accuracy.
describeWithEnvironment(["PHOTO_MODEL", "PHOTO_DATA_DIRECTORY"], "the real model on photos", () => {
  it.each([
    ["tool-photos/drill/commons-8.jpg", "Drill"],
    ["tool-photos/nail_gun/grasp-231.jpg", "Nail Gun"],
    ["tool-photos/wheelbarrow/sale-526.jpg", "Wheelbarrow"],
    ["tool-photos/none/sale-486.jpg", undefined],
    ["camera-photos/Portrait_6.jpg", undefined],
    ["camera-photos/blackbug.png", undefined],
  ])("names %s as %p", async (relativePath, expectedName) => {
    const suggestion = await classifyFile(readExternalPhoto(relativePath));
    expect(suggestion.name).toBe(expectedName);
  });
});
