import { mean } from "es-toolkit";
import type { Sharp } from "sharp";

import { getMeanVector, type Vector } from "./vectors";

const INPUT_NAME = "images:0";
const OUTPUT_NAME = "Softmax:0";
const INPUT_EDGE_PIXELS = 224;
const INPUT_SHAPE = [1, INPUT_EDGE_PIXELS, INPUT_EDGE_PIXELS, 3];

export interface ImageFeatures {
  /** The probability of each ImageNet class. */
  probabilities: Vector;
  /** The input of the head: the zero-mean logits, averaged over two views of the image. */
  embedding: Vector;
}

export type FeatureExtractor = (jpeg: Buffer) => Promise<ImageFeatures>;

function getCenteredLogits(probabilities: number[]): Vector {
  const logits = probabilities.map((probability) => Math.log(Math.max(probability, 1e-30)));
  const meanLogit = mean(logits);
  return Float64Array.from(logits, (logit) => logit - meanLogit);
}

/** Loads EfficientNet-Lite4 from the ONNX file at `modelPath`. */
export async function loadBackbone(modelPath: string): Promise<FeatureExtractor> {
  process.env.ORT_DISABLE_TELEMETRY = "1";
  const { default: sharp } = await import("sharp");
  const { InferenceSession, Tensor } = await import("onnxruntime-node");
  // The function has one vCPU, while the default thread count follows the host's cores.
  const session = await InferenceSession.create(modelPath, { intraOpNumThreads: 1 });

  async function predictProbabilities(view: Sharp): Promise<number[]> {
    const resized = view.resize(INPUT_EDGE_PIXELS, INPUT_EDGE_PIXELS, { fit: "fill" });
    const input = new Float32Array(await resized.raw().toBuffer()).map(
      (value) => (value - 127) / 128,
    );
    const outputs = await session.run({ [INPUT_NAME]: new Tensor("float32", input, INPUT_SHAPE) });
    return Array.from(outputs[OUTPUT_NAME]?.data as Float32Array);
  }

  return async (jpeg) => {
    // The second view makes the embedding depend less on brand colors and on how the tool lies.
    const views = await Promise.all([
      predictProbabilities(sharp(jpeg)),
      predictProbabilities(sharp(jpeg).rotate(270).modulate({ saturation: 0 })),
    ]);
    return { probabilities: views[0], embedding: getMeanVector(views.map(getCenteredLogits)) };
  };
}
