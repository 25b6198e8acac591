import type { Sharp } from "sharp";

import { DomainError } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";
import type { PhotoSize } from "@domain/photos/urls";

/** Leaves room for the other fields of a Firestore document, which holds at most 1 MiB. */
const ENCODED_MAX_BYTES = 1_000_000;
const JPEG_QUALITIES = [80, 60, 40, 20];

const SIGNATURE_LENGTH = 12;
/** JPEG, PNG and WebP. Checked before sharp runs, so that its SVG and other parsers get no input. */
const SUPPORTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/s;

function rejectPhoto(message: string): never {
  throw new DomainError("invalid-argument", message);
}

function rejectDamagedPhoto(): never {
  rejectPhoto("That photo is damaged or cut off. Try taking it again.");
}

function validateFile(file: Buffer): void {
  if (file.length > LIMITS.photoMaxBytes) {
    rejectPhoto(`That photo is too big. Choose one under ${LIMITS.photoMaxBytes / 2 ** 20} MB.`);
  }
  const signature = file.toString("latin1", 0, SIGNATURE_LENGTH);
  if (HEIC_SIGNATURE.test(signature)) {
    rejectPhoto("HEIC photos aren't supported. Choose a JPEG, PNG or WebP photo.");
  }
  if (!SUPPORTED_SIGNATURE.test(signature)) {
    rejectPhoto("That file isn't a JPEG, PNG or WebP photo.");
  }
}

function limitSize(image: Sharp, maxEdgePixels: number): Sharp {
  return image.resize(maxEdgePixels, maxEdgePixels, { fit: "inside", withoutEnlargement: true });
}

/** Decodes `file` to upright, opaque sRGB pixels, which carry no metadata. */
async function decodePhoto(file: Buffer): Promise<Sharp> {
  // Imported on first use: all functions share one bundle, and most never need the native module.
  const { default: sharp } = await import("sharp");
  const source = sharp(file, { autoOrient: true, failOn: "error", limitInputPixels: false });

  const { width, height } = await source.metadata().catch(rejectDamagedPhoto);
  if (width * height > LIMITS.photoMaxPixelCount) {
    const megapixels = LIMITS.photoMaxPixelCount / 1e6;
    rejectPhoto(`That photo is too big. Choose one under ${megapixels} megapixels.`);
  }

  const { data, info } = await limitSize(source, LIMITS.photoMaxEdgePixels)
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectDamagedPhoto);
  return sharp(data, { raw: info });
}

/** Encodes `image` at the highest quality that fits `ENCODED_MAX_BYTES`. */
async function encodeJpeg(image: Sharp): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await image.jpeg({ quality }).toBuffer();
    if (jpeg.length <= ENCODED_MAX_BYTES) return jpeg;
  }
  rejectPhoto("That photo is too detailed to save. Try another one.");
}

/** Re-encodes an uploaded `file` as one JPEG per size, or throws a `DomainError`. */
export async function processPhoto(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  validateFile(file);
  const image = await decodePhoto(file);
  const [full, thumbnail] = await Promise.all([
    encodeJpeg(image.clone()),
    encodeJpeg(limitSize(image.clone(), LIMITS.thumbnailMaxEdgePixels)),
  ]);
  return { full, thumbnail };
}
