import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

interface ModelSource {
  url: string;
  sha256: string;
  cachePath: string;
}

/** The ONNX Model Zoo's EfficientNet-Lite4, from a pinned commit that keeps it outside Git LFS. */
const PUBLISHED_MODEL: ModelSource = {
  url: "https://raw.githubusercontent.com/microsoft/Windows-Machine-Learning/638cd40abc408e7049219e5d7b4fe164c304f2a2/Samples/WinMLSamplesGallery/WinMLSamplesGallery/Models/efficientnet-lite4-11.onnx",
  sha256: "d111689907c06eea7c82e4833ddef758da6453b9d4cf60b7e99ca05c7cbd9c12",
  cachePath: ".cache/models/efficientnet-lite4-11.onnx",
};

async function downloadModel({ url, sha256, cachePath }: ModelSource): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);

  const content = Buffer.from(await response.arrayBuffer());
  const actualSha256 = createHash("sha256").update(content).digest("hex");
  if (actualSha256 !== sha256) throw new Error(`sha256 is ${actualSha256}, expected ${sha256}`);

  // The rename is atomic, so an interrupted write leaves no partial file at `cachePath`.
  const temporaryPath = `${cachePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(cachePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, cachePath);
}

type Environment = Record<string, string | undefined>;

/** The absolute path at which the model file is, or will be once it is downloaded. */
export function getPhotoModelPath(
  environment: Environment = process.env,
  source: ModelSource = PUBLISHED_MODEL,
): string {
  return path.resolve(environment.PHOTO_MODEL || source.cachePath);
}

/**
 * Returns the absolute path of the model file: `PHOTO_MODEL` if set, otherwise a cached download
 * from `PHOTO_MODEL_URL` or `source.url`. The error's message names the cause and the remedy.
 */
export async function resolvePhotoModel(
  environment: Environment = process.env,
  source: ModelSource = PUBLISHED_MODEL,
): Promise<string> {
  const modelPath = getPhotoModelPath(environment, source);
  if (existsSync(modelPath)) return modelPath;
  if (environment.PHOTO_MODEL) throw new Error(`PHOTO_MODEL names a missing file: ${modelPath}`);

  const url = environment.PHOTO_MODEL_URL || source.url;
  await downloadModel({ url, sha256: source.sha256, cachePath: modelPath }).catch(
    (cause: Error) => {
      throw new Error(
        `Downloading the photo model from ${url} failed: ${cause.message}. ` +
          "Set PHOTO_MODEL to a local copy, or PHOTO_MODEL_URL to a hosted one.",
        { cause },
      );
    },
  );
  return modelPath;
}
