import * as logger from "firebase-functions/logger";

import type { Suggestion } from "@domain/photos/suggestion";

import { loadBackbone, type FeatureExtractor } from "./backbone";
import { classifyImage, EMPTY_SUGGESTION } from "./classifyImage";
import trainedHead from "./trainedHead.json";

/** The deploy build writes the model beside the bundle under this name. */
export const DEPLOYED_MODEL_FILE_NAME = "photo-model.onnx";

export interface PhotoClassifier {
  classify(jpeg: Buffer): Promise<Suggestion>;
}

/**
 * Loads the model at `modelPath` on first use. While it cannot be loaded, every suggestion is
 * empty and the next call tries again, since the file may still be downloading.
 */
export function createPhotoClassifier(modelPath: string): PhotoClassifier {
  let backbone: Promise<FeatureExtractor | undefined> | undefined;

  function handleLoadError(error: unknown): undefined {
    logger.error(`Photo suggestions are off: loading ${modelPath} failed. ${String(error)}`);
    backbone = undefined;
  }

  return {
    async classify(jpeg) {
      backbone ??= loadBackbone(modelPath).catch(handleLoadError);
      const extractFeatures = await backbone;
      if (!extractFeatures) return EMPTY_SUGGESTION;
      return classifyImage(trainedHead, await extractFeatures(jpeg));
    },
  };
}
