import { test } from "../support/browser";
import { setAppearance, VIEWPORTS, visitScenes, waitForPaint } from "./browserScenes";
import { scaleText } from "./scaleText";
import { SCENE_GROUPS } from "./scenes";

const OUTPUT_DIRECTORY = "screenshots";
const LARGE_FONT_SCALE = 2;

async function captureLargeText(page, fileName) {
  await setAppearance(page, VIEWPORTS.large, "light");
  const restoreText = await page.evaluateHandle(scaleText, LARGE_FONT_SCALE);
  await waitForPaint(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/large-text/${fileName}.png` });
  await restoreText.evaluate((restore) => restore());
}

async function captureScene(page, fileName) {
  for (const viewport of [VIEWPORTS.large, VIEWPORTS.small]) {
    for (const colorScheme of ["light", "dark"]) {
      await setAppearance(page, viewport, colorScheme);
      const path = `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${fileName}.png`;
      await page.screenshot({ path });
    }
  }
  await captureLargeText(page, fileName);
}

for (const group of SCENE_GROUPS) {
  test(`capture the ${group.name} screens`, ({ openApp }) =>
    visitScenes(
      openApp,
      group,
      (page, sceneName) => captureScene(page, `${group.name}-${sceneName}`),
      { deviceScaleFactor: 2 },
    ));
}
