import { groupBy } from "es-toolkit";

import { colorizePicture } from "./colorizePicture";
import { drawPictures } from "./drawPictures";
import { extractExamples, getSource, isRealPhoto, readPictures, type Example } from "./pictures";
import { MIN_PICTURES_PER_KIND } from "./trainHead";

/**
 * The pictures in `directory` and the drawn ones. A kind that has enough pictures only with its
 * generated ones also gets colorized copies of them.
 */
export async function loadTrainingExamples(directory: string): Promise<Example[]> {
  const pictures = await readPictures(directory);
  const generatedPictures = Object.values(groupBy(pictures, ({ kind }) => kind))
    .filter((group) => group.length >= MIN_PICTURES_PER_KIND)
    .filter((group) => group.filter(isRealPhoto).length < MIN_PICTURES_PER_KIND)
    .flat()
    .filter(({ fileName }) => getSource(fileName) === "generated");
  const colorizedPictures = await Promise.all(generatedPictures.map(colorizePicture));
  return extractExamples([...pictures, ...colorizedPictures.flat(), ...(await drawPictures())]);
}
