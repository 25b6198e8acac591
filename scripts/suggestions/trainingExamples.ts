import { colorizePicture } from "./colorizePicture";
import { drawPictures } from "./drawPictures";
import { extractExamples, getSource, readPictures, type Example } from "./pictures";

/** The pictures in `directory`, colorized copies of its generated ones, and the drawn pictures. */
export async function loadTrainingExamples(directory: string): Promise<Example[]> {
  const pictures = await readPictures(directory);
  const generatedPictures = pictures.filter(({ fileName }) => getSource(fileName) === "generated");
  const colorizedPictures = await Promise.all(generatedPictures.map(colorizePicture));
  return extractExamples([...pictures, ...colorizedPictures.flat(), ...(await drawPictures())]);
}
