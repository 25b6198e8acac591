import { expect, getButton, getField, getText, test } from "../support/browser";
import { readExternalPhoto } from "../support/externalFiles";
import { createMember } from "../support/members";
import {
  addPhoto,
  chooseFiles,
  DRILL_SUGGESTION,
  readOwnTools,
  stubSuggestion,
} from "../support/toolEditor";

const LOADING_TEXT = "Looking at your photo…";

let member;
let page;

test.beforeEach(async ({ server, openApp }) => {
  member = await createMember(server);
  page = await openApp(member, { path: "/add-tool" });
});

test("check 8: a photo of a drill fills in an editable name and description", async ({
  server,
}) => {
  test.skip(
    !process.env.PHOTO_MODEL || !process.env.PHOTO_DATA_DIRECTORY,
    "Requires PHOTO_MODEL and PHOTO_DATA_DIRECTORY.",
  );

  await chooseFiles(page, [readExternalPhoto("tool-photos/drill/commons-8.jpg")]);

  await expect(getField(page, "Name")).toHaveValue("Drill");
  await expect(getField(page, "Description")).toHaveValue(/^Drills holes/);

  await getField(page, "Name").fill("Grandpa's Drill");
  await getField(page, "Description").fill("Slow but strong.");
  await getButton(page, "Save").click();

  await expect
    .poll(() => readOwnTools(server, member))
    .toMatchObject([
      { name: "Grandpa's Drill", description: "Slow but strong.", category: "power" },
    ]);
});

test("check 8: a suggestion that times out leaves the fields empty and shows no error", async () => {
  await stubSuggestion(page, new Promise(() => {}));

  await addPhoto(page);
  await expect(getText(page, LOADING_TEXT)).toBeVisible();
  await expect(getText(page, LOADING_TEXT)).toBeHidden();

  await expect(getField(page, "Name")).toBeEmpty();
  await expect(getField(page, "Description")).toBeEmpty();
  await expect(page.getByRole("alert").or(page.getByRole("status"))).toHaveCount(0);
});

test("a suggestion fills only the fields that the member has not touched", async () => {
  let sendSuggestion;
  await stubSuggestion(page, new Promise((resolve) => (sendSuggestion = resolve)));
  await addPhoto(page);
  await getField(page, "Name").fill("Old Faithful");

  sendSuggestion(DRILL_SUGGESTION);

  await expect(getField(page, "Description")).toHaveValue("Drills holes.");
  await expect(getField(page, "Name")).toHaveValue("Old Faithful");
  await expect(getText(page, "Suggested")).toHaveCount(2);
});

test("an alternative replaces every suggested field", async () => {
  await stubSuggestion(page, DRILL_SUGGESTION);
  await addPhoto(page);

  await getButton(page, "Glue Gun").click();

  await expect(getField(page, "Name")).toHaveValue("Glue Gun");
  await expect(getField(page, "Description")).toHaveValue("Melts glue sticks.");
  await expect(page.getByRole("radio", { name: "Other" })).toBeChecked();
});

test("clearing the suggestions empties every suggested field", async () => {
  await stubSuggestion(page, DRILL_SUGGESTION);
  await addPhoto(page);

  await getButton(page, "Clear suggestions").click();

  await expect(getField(page, "Name")).toBeEmpty();
  await expect(getField(page, "Description")).toBeEmpty();
  await expect(page.getByRole("radio", { name: "Power" })).not.toBeChecked();
});

test("a partial name completes from the catalog and sets the category", async () => {
  await getField(page, "Name").fill("wheelb");

  await getButton(page, "Wheelbarrow").click();

  await expect(getField(page, "Name")).toHaveValue("Wheelbarrow");
  await expect(page.getByRole("radio", { name: "Garden" })).toBeChecked();
});
