import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { DEPLOYED_MODEL_FILE_NAME } from "@functions/suggestions/photoClassifier";

import { runScript } from "../dev/runtime/script";
import { buildFunctions } from "./buildFunctions";
import { resolvePhotoModel } from "./suggestions/resolvePhotoModel";

runScript(async () => {
  const model = await readFile(await resolvePhotoModel());
  const bundlePath = await buildFunctions("production");
  await writeFile(path.join(path.dirname(bundlePath), DEPLOYED_MODEL_FILE_NAME), model);
});
