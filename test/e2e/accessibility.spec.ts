import axe from "axe-core";

import { setAppearance, VIEWPORTS, visitScenes } from "../screens/browserScenes";
import { findLayoutFaults } from "../screens/findLayoutFaults";
import { SCENE_GROUPS } from "../screens/scenes";
import { expect, test } from "../support/browser";

// One worker runs all groups, so that each data set is arranged once.
test.describe.configure({ mode: "default", timeout: 300_000 });

async function findSeriousViolations(page, runOptions = {}) {
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run({ ...options, resultTypes: ["violations"] });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ nodes }) => nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`));
  }, runOptions);
}

async function checkScene(page, sceneName) {
  await setAppearance(page, VIEWPORTS.small, "dark");
  expect.soft(await page.evaluate(findLayoutFaults), `${sceneName}: layout`).toEqual([]);
  // The themes differ only in their colors.
  const darkViolations = await findSeriousViolations(page, { runOnly: ["color-contrast"] });
  expect.soft(darkViolations, `${sceneName}: dark`).toEqual([]);

  await setAppearance(page, VIEWPORTS.large, "light");
  expect.soft(await findSeriousViolations(page), `${sceneName}: light`).toEqual([]);
}

for (const group of SCENE_GROUPS) {
  test(`accessibility: the ${group.name} screens pass axe and fit a small phone`, ({ openApp }) =>
    visitScenes(openApp, group, checkScene));
}
