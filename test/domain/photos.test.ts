import { createLoanPhotoPath, createToolPhotoPath, parseUploadPath } from "@domain/photos/paths";
import { createPhotoUrl, getMediaUrl, getThumbnailUrl, parsePhotoId } from "@domain/photos/urls";

const MEDIA_URL = "https://functions.example/media";
const PHOTO_ID = "ab".repeat(32);
const PHOTO_URL = createPhotoUrl(MEDIA_URL, PHOTO_ID);

describe("parseUploadPath", () => {
  it("returns the owner of a tool photo path", () => {
    const path = createToolPhotoPath("ana", "1.jpg");
    expect(parseUploadPath(path)).toEqual({ type: "tool", ownerId: "ana" });
  });

  it("returns the loan of a handoff photo path", () => {
    const path = createLoanPhotoPath("loan-1", "1.jpg");
    expect(parseUploadPath(path)).toEqual({ type: "loan", loanId: "loan-1" });
  });

  it.each([
    "",
    "tools/ana",
    "tools/ana/",
    "tools//1.jpg",
    "tools/ana/..",
    "tools/../1.jpg",
    "tools/ana/a/1.jpg",
    "/tools/ana/1.jpg",
    "users/ana/1.jpg",
    `tools/ana/${"a".repeat(129)}`,
  ])("rejects %p", (path) => {
    expect(() => parseUploadPath(path)).toThrow("can't be saved under that name");
  });
});

describe("parsePhotoId", () => {
  it("returns the id of an issued URL", () => {
    expect(parsePhotoId(MEDIA_URL, PHOTO_URL)).toBe(PHOTO_ID);
  });

  it.each([
    createPhotoUrl("https://other.example/media", PHOTO_ID),
    createPhotoUrl(MEDIA_URL, "../users/ana"),
    getThumbnailUrl(PHOTO_URL),
  ])("returns undefined for %p", (url) => {
    expect(parsePhotoId(MEDIA_URL, url)).toBeUndefined();
  });
});

describe("getThumbnailUrl", () => {
  it("selects the thumbnail of an issued URL", () => {
    expect(getThumbnailUrl(PHOTO_URL)).toBe(`${PHOTO_URL}&size=thumbnail`);
  });

  it.each(["file:///documents/1.jpg", "blob:http://localhost/1", "data:image/jpeg;base64,AA=="])(
    "returns %p unchanged",
    (url) => {
      expect(getThumbnailUrl(url)).toBe(url);
    },
  );
});

test.each(["https://example.com", "https://example.com/"])(
  "the media URL under %s has one slash",
  (functionsUrl) => {
    expect(getMediaUrl(functionsUrl)).toBe("https://example.com/media");
  },
);
