import { mkdir } from "node:fs/promises";

import { kebabCase } from "es-toolkit";
import sharp from "sharp";

import { THEME_COLORS } from "@/constants/theme";

import { test } from "../support/browser";
import { setAppearance, VIEWPORTS, visitScenes } from "./browserScenes";
import { LOAN_SCENES } from "./scenes/loans";
import { NEIGHBOR_SCENES } from "./scenes/members";
import { DISCOVERY_SCENES, TOOL_SCENES } from "./scenes/tools";

/** Copy its files to docs/images to update the README. */
const OUTPUT_DIRECTORY = "screenshots/readme";

const README_GROUP = {
  viewer: "everyday",
  scenes: {
    home: DISCOVERY_SCENES.home,
    toolDetail: TOOL_SCENES.toolDetail,
    chat: { ...NEIGHBOR_SCENES.chat, steps: ["Not now"] },
    requestDetail: LOAN_SCENES.requested,
    requestsDark: LOAN_SCENES.outgoing,
  },
};

function createFrame(paintAttributes) {
  const rectangle = `<rect x="1" y="1" width="778" height="1686" rx="40" ${paintAttributes}/>`;
  return Buffer.from(`<svg width="780" height="1688">${rectangle}</svg>`);
}

async function captureFramedScene(page, sceneName) {
  await setAppearance(page, VIEWPORTS.large, sceneName.endsWith("Dark") ? "dark" : "light");
  await sharp(await page.screenshot())
    .composite([
      { input: createFrame('fill="black"'), blend: "dest-in" },
      { input: createFrame(`fill="none" stroke="${THEME_COLORS.light.border}" stroke-width="3"`) },
    ])
    .png({ palette: true, dither: 0.5 })
    .toFile(`${OUTPUT_DIRECTORY}/${kebabCase(sceneName)}.png`);
}

test("capture the README's pictures", async ({ openApp }) => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await visitScenes(openApp, README_GROUP, captureFramedScene, { deviceScaleFactor: 2 });
});
