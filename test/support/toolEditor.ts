import { expect, getButton, getField } from "./browser";
import { createImage } from "./photos";

export const DRILL_SUGGESTION = {
  name: "Drill",
  description: "Drills holes.",
  category: "power",
  confidence: 0.9,
  alternatives: [
    { name: "Glue Gun", description: "Melts glue sticks.", category: "other" },
    { name: "Jigsaw", description: "Cuts curves.", category: "power" },
  ],
};

/** Answers `suggestFromPhoto` once `suggestion`, which may be a promise, resolves. */
export function stubSuggestion(page, suggestion = { confidence: 0, alternatives: [] }) {
  return page.route("**/suggestFromPhoto", async (route) =>
    route.fulfill({ json: { result: await suggestion } }),
  );
}

export async function chooseFiles(page, buffers) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose photos").click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

export async function addPhoto(page) {
  await chooseFiles(page, [await createImage().jpeg().toBuffer()]);
  await expect(getButton(page, "Photo 1")).toBeVisible();
}

/** Fills the required fields. `name` must name a catalog entry, which sets the category. */
export async function fillListing(page, name) {
  await stubSuggestion(page);
  await addPhoto(page);
  await getField(page, "Name").fill(name);
}

export async function readOwnTools(server, member) {
  const query = server.db.collection("tools").where("ownerId", "==", member.uid);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}
