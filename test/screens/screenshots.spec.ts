import { test } from "../support/browser";
import { setAppearance, VIEWPORTS, visitScenes } from "./browserScenes";
import { SCENE_GROUPS } from "./scenes";

const OUTPUT_DIRECTORY = "screenshots";

async function captureScene(page, fileName) {
  for (const viewport of [VIEWPORTS.large, VIEWPORTS.small]) {
    for (const colorScheme of ["light", "dark"]) {
      await setAppearance(page, viewport, colorScheme);
      const path = `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${fileName}.png`;
      await page.screenshot({ path });
    }
  }
  await page.setViewportSize(VIEWPORTS.large);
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
