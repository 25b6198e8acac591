import sharp from "sharp";

import type { Picture } from "./pictures";

const PICTURE_SIZE = 300;
const CHANNEL_COUNT = 3;
/** The tool's housing is the pixels within `MIDTONE_RANGE` of this gray level. */
const MIDTONE_LEVEL = 110;
const MIDTONE_RANGE = 70;

/** RGB gains: yellow on wood, teal on concrete, and red on white. */
const PALETTES = [
  { housing: [1.9, 1.5, 0.25], backdrop: [0.8, 0.62, 0.42], isMirrored: false },
  { housing: [0.3, 1.2, 1.3], backdrop: [0.65, 0.65, 0.62], isMirrored: true },
  { housing: [2, 0.4, 0.35], backdrop: [1, 1, 1], isMirrored: false },
];

/** Returns copies of a gray studio `picture` in the colors of real tools and workbenches. */
export async function colorizePicture(picture: Picture): Promise<Picture[]> {
  const { data, info } = await sharp(picture.image)
    .resize(PICTURE_SIZE)
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true });

  const copies = PALETTES.map(async ({ housing, backdrop, isMirrored }) => {
    const pixels = new Uint8ClampedArray(data).map((level, index) => {
      const channel = index % CHANNEL_COUNT;
      const weight = Math.max(0, 1 - Math.abs(level - MIDTONE_LEVEL) / MIDTONE_RANGE);
      return level * (weight * (housing[channel] ?? 1) + (1 - weight) * (backdrop[channel] ?? 1));
    });
    const image = await sharp(pixels, { raw: info }).flop(isMirrored).jpeg().toBuffer();
    return { ...picture, image };
  });
  return Promise.all(copies);
}
