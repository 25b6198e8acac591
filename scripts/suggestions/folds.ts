import { groupBy, range, uniq } from "es-toolkit";

import { getSource, isRealPhoto, type Example } from "./pictures";

const FOLD_COUNT = 5;

/** Training photos that show the same object or the same product. Model-labelled. */
const SAME_OBJECT_GROUPS = [
  ["commons-56.jpg", "tge-462.jpg"],
  ["grasp-158.jpg", "grasp-163.jpg"],
  ["grasp-187.jpg", "grasp-199.jpg"],
  ["grasp-223.jpg", "grasp-235.jpg"],
  ["grasp-224.jpg", "grasp-229.jpg", "grasp-231.jpg"],
  ["grasp-246.jpg", "grasp-247.jpg"],
  ["grasp-249.jpg", "grasp-254.jpg"],
  ["grasp-250.jpg", "grasp-252.jpg", "grasp-255.jpg"],
  ["grasp-309.jpg", "grasp-313.jpg"],
  ["grasp-316.jpg", "grasp-319.jpg", "grasp-320.jpg"],
  ["sale-525.jpg", "sale-526.jpg"],
];

/** Returns the file name of the first photo of the same object. */
function getObjectId({ fileName }: Example): string {
  return SAME_OBJECT_GROUPS.find((group) => group.includes(fileName))?.[0] ?? fileName;
}

/** Partitions the real photos: by source where a kind has several, otherwise by object. */
export function createFolds(examples: Example[]): Example[][] {
  const folds = range(FOLD_COUNT).map((): Example[] => []);
  const photosByKind = groupBy(examples.filter(isRealPhoto), ({ kind }) => kind);

  for (const [kindIndex, photos] of Object.values(photosByKind).entries()) {
    const getObjectSource = (photo: Example) => getSource(getObjectId(photo));
    const hasSeveralSources = uniq(photos.map(getObjectSource)).length > 1;
    const groups = groupBy(photos, hasSeveralSources ? getObjectSource : getObjectId);
    for (const [groupIndex, group] of Object.values(groups).entries()) {
      folds[(kindIndex + groupIndex) % FOLD_COUNT]?.push(...group);
    }
  }
  return folds;
}
