import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { processPhoto } from "@functions/media/processPhoto";
import { loadBackbone, type ImageFeatures } from "@functions/suggestions/backbone";

import { resolvePhotoModel } from "./resolvePhotoModel";

const IMAGE_FILE_PATTERN = /\.(jpe?g|png|webp)$/i;
const SYNTHETIC_SOURCES = ["generated", "drawn"];

/** The training set's `bench_saw` pictures show miter saws; the catalog's is a table saw. */
const KIND_BY_DIRECTORY: Partial<Record<string, string>> = { bench_saw: "miter_saw" };

export interface Picture {
  kind: string;
  /** `SOURCE-NAME.EXTENSION`. Augmented copies share it with their original. */
  fileName: string;
  image: Buffer;
}

export type Example = Omit<Picture, "image"> & ImageFeatures;

export function getSource(fileName: string): string {
  return fileName.replace(/-.*/, "");
}

export function isRealPhoto({ fileName }: Pick<Picture, "fileName">): boolean {
  return !SYNTHETIC_SOURCES.includes(getSource(fileName));
}

/** Reads `directory`, which has one subdirectory per kind. */
export async function readPictures(directory: string): Promise<Picture[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  const imagePaths = relativePaths.filter((name) => IMAGE_FILE_PATTERN.test(name)).sort();
  if (imagePaths.length === 0) throw new Error(`${directory} has no JPEG, PNG or WebP file.`);

  const pictures: Picture[] = [];
  for (const imagePath of imagePaths) {
    const { dir, base } = path.parse(imagePath);
    const image = await readFile(path.join(directory, imagePath));
    pictures.push({ kind: KIND_BY_DIRECTORY[dir] ?? dir, fileName: base, image });
  }
  return pictures;
}

/** Runs the backbone on each picture's thumbnail, exactly as it runs on an upload. */
export async function extractExamples(pictures: Picture[]): Promise<Example[]> {
  const extractFeatures = await loadBackbone(await resolvePhotoModel());
  const examples: Example[] = [];
  for (const { image, ...label } of pictures) {
    const { thumbnail } = await processPhoto(image).catch((cause: unknown) => {
      throw new Error(`Cannot decode ${label.kind}/${label.fileName}.`, { cause });
    });
    examples.push({ ...label, ...(await extractFeatures(thumbnail)) });
  }
  return examples;
}
