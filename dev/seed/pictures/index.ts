import { readFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

const PICTURE_SIZE = 1200;

/** Fits a 400-unit tool drawing to the central 70% of the picture. */
const TOOL_TRANSFORM = "translate(180 180) scale(2.1)";

/** By variant: straight, mirrored and tilted. The scale keeps a rotated backdrop over the corners. */
const CAMERA_TRANSFORMS = ["scale(1)", "rotate(2) scale(-1.04 1.04)", "rotate(-4) scale(1.07)"];

/** Backdrop names by variant. */
const BACKDROPS = {
  workbench: ["workbench", "shed", "garage"],
  shed: ["shed", "workbench", "driveway"],
  pegboard: ["pegboard", "tabletop", "workMat"],
  tabletop: ["tabletop", "workMat", "pegboard"],
  workMat: ["workMat", "pegboard", "tabletop"],
  lawn: ["lawn", "driveway", "backyard"],
  backyard: ["backyard", "garage", "lawn"],
  driveway: ["driveway", "lawn", "garage"],
  garage: ["garage", "driveway", "backyard"],
  livingRoom: ["livingRoom", "garage", "driveway"],
};

/** The `currentColor` of a backdrop. */
const WALL_COLORS = {
  mint: "#BFE3D2",
  blue: "#BBD8EE",
  sand: "#EFDDBF",
  peach: "#F6CFBA",
  lilac: "#D5D0EC",
  yellow: "#F8E5A6",
};

const PICTURES = {
  drill: { backdrops: BACKDROPS.workbench, wallColor: WALL_COLORS.blue },
  impactDriver: { backdrops: BACKDROPS.shed, wallColor: WALL_COLORS.mint },
  circularSaw: { backdrops: BACKDROPS.workbench, wallColor: WALL_COLORS.peach },
  jigsaw: { backdrops: BACKDROPS.shed, wallColor: WALL_COLORS.yellow },
  miterSaw: { backdrops: BACKDROPS.garage, wallColor: WALL_COLORS.blue },
  orbitalSander: { backdrops: BACKDROPS.shed, wallColor: WALL_COLORS.lilac },
  reciprocatingSaw: { backdrops: BACKDROPS.workbench, wallColor: WALL_COLORS.mint },
  angleGrinder: { backdrops: BACKDROPS.shed, wallColor: WALL_COLORS.sand },
  hammer: { backdrops: BACKDROPS.pegboard, wallColor: WALL_COLORS.peach },
  handSaw: { backdrops: BACKDROPS.pegboard, wallColor: WALL_COLORS.mint },
  level: { backdrops: BACKDROPS.workMat, wallColor: WALL_COLORS.blue },
  socketSet: { backdrops: BACKDROPS.tabletop, wallColor: WALL_COLORS.mint },
  pipeWrench: { backdrops: BACKDROPS.pegboard, wallColor: WALL_COLORS.blue },
  clamps: { backdrops: BACKDROPS.pegboard, wallColor: WALL_COLORS.yellow },
  lawnMower: { backdrops: BACKDROPS.lawn, wallColor: WALL_COLORS.blue },
  stringTrimmer: { backdrops: BACKDROPS.backyard, wallColor: WALL_COLORS.peach },
  hedgeTrimmer: { backdrops: BACKDROPS.backyard, wallColor: WALL_COLORS.blue },
  leafBlower: { backdrops: BACKDROPS.backyard, wallColor: WALL_COLORS.sand },
  wheelbarrow: { backdrops: BACKDROPS.lawn, wallColor: WALL_COLORS.sand },
  shovel: { backdrops: BACKDROPS.tabletop, wallColor: WALL_COLORS.mint },
  chainsaw: { backdrops: BACKDROPS.backyard, wallColor: WALL_COLORS.mint },
  stepLadder: { backdrops: BACKDROPS.livingRoom, wallColor: WALL_COLORS.mint },
  extensionLadder: { backdrops: BACKDROPS.backyard, wallColor: WALL_COLORS.yellow },
  pressureWasher: { backdrops: BACKDROPS.driveway, wallColor: WALL_COLORS.blue },
  shopVacuum: { backdrops: BACKDROPS.garage, wallColor: WALL_COLORS.yellow },
  carpetCleaner: { backdrops: BACKDROPS.livingRoom, wallColor: WALL_COLORS.peach },
  floorJack: { backdrops: BACKDROPS.driveway, wallColor: WALL_COLORS.mint },
  jumperCables: { backdrops: BACKDROPS.workMat, wallColor: WALL_COLORS.lilac },
  handTruck: { backdrops: BACKDROPS.garage, wallColor: WALL_COLORS.peach },
  studFinder: { backdrops: BACKDROPS.workMat, wallColor: WALL_COLORS.mint },
};

export type PictureKind = keyof typeof PICTURES;

function readSvg(name: string): Promise<string> {
  return readFile(path.join(__dirname, `${name}.svg`), "utf8");
}

/**
 * Renders a square JPEG of a tool on a backdrop. `variant` (modulo 3) selects the backdrop and the
 * camera angle. The drawings reference the gradients, classes and parts in materials.svg.
 */
export async function renderToolPicture(kind: PictureKind, variant = 0): Promise<Buffer> {
  const { backdrops, wallColor } = PICTURES[kind];
  const variantIndex = variant % CAMERA_TRANSFORMS.length;
  const [materials, backdrop, tool] = await Promise.all([
    readSvg("materials"),
    readSvg(`backdrops/${backdrops[variantIndex]}`),
    readSvg(`tools/${kind}`),
  ]);
  const center = PICTURE_SIZE / 2;
  const cameraTransform = `translate(${center} ${center}) ${CAMERA_TRANSFORMS[variantIndex]} translate(${-center} ${-center})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE}" height="${PICTURE_SIZE}">
    ${materials}
    <g color="${wallColor}" transform="${cameraTransform}">
      ${backdrop}
      <g transform="${TOOL_TRANSFORM}">${tool}</g>
    </g>
  </svg>`;

  return sharp(Buffer.from(svg)).jpeg({ quality: 90, chromaSubsampling: "4:4:4" }).toBuffer();
}
