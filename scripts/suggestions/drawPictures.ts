import { createHash } from "node:crypto";

import { range } from "es-toolkit";
import sharp from "sharp";

import { NON_TOOL_KIND } from "@functions/suggestions/head";

import type { Picture } from "./pictures";

const PICTURE_SIZE = 384;
const LADDER_COLORS = ["#c4c8cc", "#9aa0a6", "#dfe2e4", "#b07d45", "#e8681a", "#e8b81a", "#2f62b0"];
const WALL_COLORS = ["#ffffff", "#ece6da", "#b9c4cc", "#8c8478", "#8fb8e0", "#8a5240", "#48603c"];
const FLOOR_COLORS = ["#f2f2f2", "#98948c", "#8a6238", "#5a7c38", "#505050"];

/** Returns a number from `min`, inclusive, to `max`, exclusive. */
type Random = (min: number, max: number) => number;
type Point = readonly [x: number, y: number];
type Segment = readonly [start: Point, end: Point];

function createSeededRandom(seed: string): Random {
  let counter = 0;
  return (min, max) => {
    const digest = createHash("sha256").update(`${seed}:${counter++}`).digest();
    return min + ((max - min) * digest.readUInt32BE()) / 2 ** 32;
  };
}

function pickColor(random: Random, colors: string[]): string {
  return colors[Math.floor(random(0, colors.length))] ?? "white";
}

function interpolatePoint([[x1, y1], [x2, y2]]: Segment, fraction: number): Point {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

/** A bar with a shadow and a highlight. Coordinates are percentages of the picture. */
function drawBar([start, end]: Segment, width: number, color: string): string {
  const drawLine = (stroke: string, strokeWidth: number, offset: number) =>
    `<path d="M${start.join()} L${end.join()}" stroke="${stroke}" stroke-width="${strokeWidth}"
      transform="translate(${offset} ${offset})"/>`;
  return (
    drawLine("#0009", width, width / 3) +
    drawLine(color, width, 0) +
    drawLine("#fff7", width / 4, -width / 4)
  );
}

/** Two rails that widen from `topWidth` to `bottomWidth`, and the rungs between them. */
function drawSection(random: Random, centerLine: Segment, topWidth: number, bottomWidth: number) {
  const [[topX, topY], [bottomX, bottomY]] = centerLine;
  const slope = random(-2, 2);
  const createRail = (side: number): Segment => [
    [topX + (side * topWidth) / 2, topY],
    [bottomX + (side * bottomWidth) / 2, bottomY + side * slope],
  ];
  const [leftRail, rightRail] = [createRail(-1), createRail(1)];
  const railColor = pickColor(random, LADDER_COLORS);
  const rungColor = pickColor(random, [railColor, "#c4c8cc"]);
  const rungCount = Math.round((bottomY - topY) / (bottomWidth * random(0.45, 0.7)));
  const railWidth = random(1.4, 3.6);
  const rungWidth = railWidth * random(0.7, 1.5);

  const rungs = range(rungCount).map((index) => {
    const fraction = (index + 0.3) / rungCount;
    const start = interpolatePoint(leftRail, fraction);
    return drawBar([start, interpolatePoint(rightRail, fraction)], rungWidth, rungColor);
  });
  const rails = [leftRail, rightRail].map((rail) => drawBar(rail, railWidth, railColor));
  return [...rungs, ...rails].join("");
}

function drawStraightLadder(random: Random): string {
  const lean = random(-22, 22);
  const width = random(12, 26);
  const top: Point = [50 + lean, random(-4, 12)];
  return drawSection(random, [top, [50 - lean, random(86, 98)]], width * random(0.6, 1), width);
}

function drawStepLadder(random: Random): string {
  const top: Point = [random(44, 56), random(5, 22)];
  const spread = random(8, 20) * Math.sign(random(-1, 1));
  const width = random(22, 34);
  return (
    drawSection(random, [top, [50 + spread, 86]], width * 0.55, width * 0.9) +
    drawSection(random, [top, [50 - spread, 94]], width * 0.55, width)
  );
}

/** Parallel bars that are no ladder, so that the head does not learn "drawn" as "ladder". */
function drawPosts(random: Random): string {
  const color = pickColor(random, LADDER_COLORS);
  const [topY, barWidth] = [random(10, 50), random(2, 9)];
  const posts = range(8, 100, Math.round(random(10, 45))).map((x) => {
    const top: Point = [x, topY];
    return drawBar([top, [x, 90]], barWidth, color);
  });
  return posts.join("");
}

function drawBoxes(random: Random): string {
  const boxes = range(Math.floor(random(0, 6))).map(
    () =>
      `<rect x="${random(-10, 90)}" y="${random(0, 70)}" width="${random(8, 35)}"
        height="${random(8, 40)}" fill="${pickColor(random, WALL_COLORS)}" opacity="0.6"/>`,
  );
  return boxes.join("");
}

function drawScene(random: Random, subject: string): string {
  // Two thirds of the scenes show the whole subject, and the rest a close-up.
  const zoom = Math.max(1, random(-1.4, 2.2));
  return `<svg width="${PICTURE_SIZE}" height="${PICTURE_SIZE}" viewBox="0 0 100 100">
    <filter id="noise">
      <feTurbulence type="fractalNoise" baseFrequency="${random(0.02, 0.3)}" numOctaves="4"/>
      <feColorMatrix type="saturate" values="0"/>
    </filter>
    <rect width="100" height="100" fill="${pickColor(random, WALL_COLORS)}"/>
    ${drawBoxes(random)}
    <rect y="${random(65, 88)}" width="100" height="40" fill="${pickColor(random, FLOOR_COLORS)}"/>
    <rect width="100" height="100" filter="url(#noise)" opacity="${random(0, 0.7)}"/>
    <g transform="translate(50 50) rotate(${random(-5, 5)}) scale(${zoom}) translate(-50 -50)">
      ${subject}
    </g>
  </svg>`;
}

const SUBJECTS = [
  { name: "straight", kind: "ladder", count: 15, draw: drawStraightLadder },
  { name: "step", kind: "ladder", count: 20, draw: drawStepLadder },
  { name: "posts", kind: NON_TOOL_KIND, count: 10, draw: drawPosts },
  { name: "boxes", kind: NON_TOOL_KIND, count: 5, draw: drawBoxes },
];

/** Renders training pictures for kinds that have no photos. The output is deterministic. */
export function drawPictures(): Promise<Picture[]> {
  const pictures = SUBJECTS.flatMap(({ name, kind, count, draw }) =>
    range(count).map(async (index) => {
      const fileName = `drawn-${name}-${index}.jpg`;
      const random = createSeededRandom(fileName);
      const svg = Buffer.from(drawScene(random, draw(random)));
      return { kind, fileName, image: await sharp(svg).blur(0.6).jpeg().toBuffer() };
    }),
  );
  return Promise.all(pictures);
}
