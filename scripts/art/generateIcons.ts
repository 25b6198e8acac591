/** Renders the app icons from the logo geometry. Usage: npm run icons */
import path from "node:path";

import sharp from "sharp";

import { ART_COLORS } from "@/components/art/artColors";
import { LOGO, WRENCH_PATH } from "@/components/art/logoGeometry";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../src/assets/images");

/** Keeps the mark inside the 66/108 safe zone of an Android adaptive icon. */
const ADAPTIVE_SCALE = 0.66;

const BRAND_FILLS = {
  rail: ART_COLORS.greenDark,
  pickets: ART_COLORS.white,
  wrench: ART_COLORS.ink,
};
const WHITE_FILLS = { rail: ART_COLORS.white, pickets: ART_COLORS.white, wrench: ART_COLORS.white };

function drawBackground(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${ART_COLORS.green}"/>`;
}

function drawMark(fills: typeof BRAND_FILLS, scale = 1): string {
  const offset = (LOGO.size * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">
    <path d="${LOGO.railPath}" fill="${fills.rail}"/>
    <path d="${LOGO.picketsPath}" fill="${fills.pickets}"/>
    <path d="${WRENCH_PATH}" transform="${LOGO.wrenchTransform}" fill="${fills.wrench}"/>
  </g>`;
}

const ICONS = [
  // The App Store rejects an icon that has an alpha channel.
  { name: "icon", size: 1024, content: drawBackground(0) + drawMark(BRAND_FILLS), isOpaque: true },
  { name: "adaptive-icon", size: 1024, content: drawMark(BRAND_FILLS, ADAPTIVE_SCALE) },
  { name: "adaptive-icon-monochrome", size: 1024, content: drawMark(WHITE_FILLS, ADAPTIVE_SCALE) },
  // Android masks the splash icon to a circle.
  {
    name: "splash-icon",
    size: 1024,
    content: drawBackground(LOGO.size / 2) + drawMark(BRAND_FILLS, 0.85),
  },
  { name: "notification-icon", size: 96, content: drawMark(WHITE_FILLS, 1.3) },
  { name: "favicon", size: 48, content: drawBackground(LOGO.cornerRadius) + drawMark(BRAND_FILLS) },
];

async function generateIcons(): Promise<void> {
  for (const { name, size, content, isOpaque } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="0 0 ${LOGO.size} ${LOGO.size}">${content}</svg>`;
    const image = sharp(Buffer.from(svg));
    if (isOpaque) image.removeAlpha();
    await image.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void generateIcons();
