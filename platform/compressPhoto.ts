import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

import { LIMITS } from "@domain/limits";

const COMPRESSION_QUALITY = 0.8;
const MIME_TYPES_WITH_ALPHA = ["image/png", "image/webp", "image/gif", "image/avif", "image/tiff"];

function getFittedSize({ width, height }: ImageRef): { width: number; height: number } {
  const scale = Math.min(1, LIMITS.photoMaxEdgePixels / Math.max(width, height));
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/**
 * Android's JPEG encoder turns transparent pixels black, and the manipulator cannot fill them on a
 * phone. WebP keeps the alpha channel, which the server flattens onto white.
 */
function getSaveFormat(mimeType = ""): SaveFormat {
  return MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
}

/** Writes an upright, size-limited copy of `uri` without its metadata, and returns the copy's URI. */
export async function compressPhoto(uri: string, mimeType?: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker's width and height can ignore the EXIF orientation. The decoded image's cannot.
    original = await context.renderAsync();
    resized = await context.resize(getFittedSize(original)).renderAsync();
    const format = getSaveFormat(mimeType);
    return (await resized.saveAsync({ format, compress: COMPRESSION_QUALITY })).uri;
  } finally {
    // Each holds a native bitmap that would otherwise last until garbage collection.
    for (const sharedObject of [resized, original, context]) sharedObject?.release();
  }
}
