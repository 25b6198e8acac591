import { createHash } from "node:crypto";

import { meanBy } from "es-toolkit";
import sharp from "sharp";

import { LIMITS } from "@domain/limits";
import { processPhoto } from "@functions/media/processPhoto";

import { describeWithEnvironment, readExternalPhoto } from "../../support/externalFiles";
import { createImage } from "../../support/photos";

const WHITE = [255, 255, 255];

async function getDimensions(file) {
  const { width, height } = await sharp(file).metadata();
  return [width, height];
}

async function getTopLeftPixel(file) {
  return [...(await sharp(file).raw().toBuffer()).subarray(0, 3)];
}

async function getMetadataKeys(file) {
  const metadata = await sharp(file).metadata();
  return ["exif", "xmp", "iptc", "icc", "orientation"].filter((key) => metadata[key]);
}

function createNoiseImage(edgePixels) {
  const pixels = createHash("shake128", { outputLength: edgePixels ** 2 * 3 }).digest();
  return sharp(pixels, { raw: { width: edgePixels, height: edgePixels, channels: 3 } });
}

/** A small JPEG whose frame header declares `edgePixels` as its width and height. */
async function createJpegWithDeclaredSize(edgePixels) {
  const file = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = file.indexOf("ffc0", 0, "hex");
  file.writeUInt16BE(edgePixels, frameHeaderOffset + 5);
  file.writeUInt16BE(edgePixels, frameHeaderOffset + 7);
  return file;
}

describe("generated images", () => {
  it.each(["jpeg", "png", "webp"])("re-encodes %s as JPEG", async (format) => {
    const { full } = await processPhoto(await createImage().toFormat(format).toBuffer());
    expect((await sharp(full).metadata()).format).toBe("jpeg");
  });

  it("limits the long edge to 1600 px, and the thumbnail's to 400 px", async () => {
    const file = await createImage({ width: 2400, height: 1800 }).jpeg().toBuffer();
    const { full, thumbnail } = await processPhoto(file);
    expect(await getDimensions(full)).toEqual([1600, 1200]);
    expect(await getDimensions(thumbnail)).toEqual([400, 300]);
  });

  it("never enlarges", async () => {
    const { full, thumbnail } = await processPhoto(await createImage().jpeg().toBuffer());
    expect(await getDimensions(full)).toEqual([64, 48]);
    expect(await getDimensions(thumbnail)).toEqual([64, 48]);
  });

  it("applies the EXIF orientation", async () => {
    const file = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await getDimensions((await processPhoto(file)).full)).toEqual([48, 64]);
  });

  it.each(["srgb", "b-w", "rgb16"])("flattens a transparent %s PNG onto white", async (space) => {
    const image = createImage({ background: "transparent" }).toColourspace(space);
    const { full } = await processPhoto(await image.png().toBuffer());
    expect(await getTopLeftPixel(full)).toEqual(WHITE);
  });

  it("converts CMYK to sRGB", async () => {
    const image = createImage({ background: "white" }).toColourspace("cmyk");
    const { full } = await processPhoto(await image.jpeg().toBuffer());
    expect(await getTopLeftPixel(full)).toEqual(WHITE);
  });

  it("removes GPS and other metadata", async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitude: "45/1 30/1 0/1" } });
    const file = await image.withIccProfile("p3").jpeg().toBuffer();
    const { full, thumbnail } = await processPhoto(file);
    expect(await getMetadataKeys(file)).toEqual(expect.arrayContaining(["exif", "icc"]));
    expect(await getMetadataKeys(full)).toEqual([]);
    expect(await getMetadataKeys(thumbnail)).toEqual([]);
  });

  it("lowers the quality until noise fits a Firestore document", async () => {
    const { full } = await processPhoto(await createNoiseImage(1600).png().toBuffer());
    expect(full.length).toBeLessThanOrEqual(1_000_000);
  });

  it.each(["jpeg", "png", "webp"])("rejects a truncated %s", async (format) => {
    const file = await createNoiseImage(200).toFormat(format).toBuffer();
    await expect(processPhoto(file.subarray(0, -2000))).rejects.toThrow("damaged or cut off");
  });

  it.each([
    ["an empty file", () => Buffer.alloc(0), "isn't a JPEG"],
    ["SVG", () => Buffer.from('<svg width="9" height="9"/>'), "isn't a JPEG"],
    ["GIF", () => createImage().gif().toBuffer(), "isn't a JPEG"],
    ["HEIC", () => Buffer.from("\0\0\0\x18ftypheic"), "HEIC"],
    ["a JPEG signature with no image", () => Buffer.from("ffd8ff00", "hex"), "damaged"],
    ["an oversized file", () => Buffer.alloc(LIMITS.photoMaxBytes + 1), "under 10 MB"],
    ["a huge pixel count", () => createJpegWithDeclaredSize(60_000), "under 50 megapixels"],
  ])("rejects %s", async (_, createFile, expectedMessage) => {
    await expect(processPhoto(await createFile())).rejects.toMatchObject({
      code: "invalid-argument",
      message: expect.stringContaining(expectedMessage),
    });
  });
});

describeWithEnvironment(["PHOTO_DATA_DIRECTORY"], "camera photos", () => {
  const processCameraPhoto = (name) => processPhoto(readExternalPhoto(`camera-photos/${name}`));

  async function getPreviewPixels(name) {
    const { thumbnail } = await processCameraPhoto(name);
    return [...(await sharp(thumbnail).resize(8, 12).raw().toBuffer())];
  }

  it.each(["Portrait_3.jpg", "Portrait_6.jpg", "Portrait_8.jpg"])(
    "rotates %s to match the upright photo",
    async (name) => {
      const expectedPixels = await getPreviewPixels("Portrait_1.jpg");
      const actualPixels = await getPreviewPixels(name);
      const differences = actualPixels.map((value, index) => value - expectedPixels[index]);
      expect(meanBy(differences, Math.abs)).toBeLessThan(3);
    },
  );

  it("resizes a photo whose width and height are stored swapped", async () => {
    const { full } = await processCameraPhoto("Portrait_6.jpg");
    expect(await getDimensions(full)).toEqual([1067, 1600]);
  });

  it("limits an uncompressed phone photo to 1600 px", async () => {
    const { full } = await processCameraPhoto("HMD_Nokia_8.3_5G.jpg");
    expect(Math.max(...(await getDimensions(full)))).toBe(1600);
  });

  it("removes a phone photo's GPS metadata", async () => {
    const { full } = await processCameraPhoto("HMD_Nokia_8.3_5G.jpg");
    expect(await getMetadataKeys(full)).toEqual([]);
  });

  it("flattens a black-on-transparent PNG onto white", async () => {
    const { full } = await processCameraPhoto("blackbug.png");
    expect(await getTopLeftPixel(full)).toEqual(WHITE);
  });

  it("rejects an iPhone's HEIC by name", async () => {
    await expect(processCameraPhoto("IMG_5195.HEIC")).rejects.toThrow("HEIC");
  });
});
