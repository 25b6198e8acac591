import { randomUUID } from "node:crypto";

import { noop } from "es-toolkit";

import { renderToolPicture } from "../../dev/seed/pictures";
import {
  allowConsoleError,
  expect,
  getButton,
  getField,
  setOffline,
  test,
} from "../support/browser";
import { arrangeViewerData } from "./data";
import { getScenePath } from "./scenes";

export const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

const NETWORK_CONDITIONS = {
  stalled: (page) => page.route(/Firestore\/Listen|:runAggregationQuery/, noop),
  offline: (page) => setOffline(page, true),
  failing(page) {
    allowConsoleError(page, /status of 500|Non-fatal crash|Injected render error/);
    return page.route(/:runAggregationQuery/, (route) => route.fulfill({ status: 500, json: {} }));
  },
};

/** The frontmost element with the label or text `name`. */
function getElement(page, name) {
  return page
    .getByLabel(name, { exact: true })
    .or(page.getByText(name, { exact: true }))
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .last();
}

function waitForData(page) {
  return expect(getElement(page, "Loading")).toBeHidden();
}

/** Waits for the photos, the finite animations and the layout passes that follow them. */
export function waitForPaint(page) {
  return page.evaluate(async () => {
    for (const animation of document.getAnimations()) {
      if (animation.effect.getComputedTiming().endTime < Infinity) animation.finish();
    }
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
    const images = [...document.images].filter((image) => image.checkVisibility());
    for (const image of images) image.loading = "eager";
    await Promise.allSettled(images.map((image) => image.decode()));
  });
}

/** Opens `path` without a reload. The unique query keeps the router from restoring a past state. */
function followLink(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    return new Promise(requestAnimationFrame);
  }, `${path}?${randomUUID()}`);
}

async function pickPhoto(page, { button, picture }) {
  const fileChooser = page.waitForEvent("filechooser");
  await getElement(page, button).click();
  const buffer = await renderToolPicture(picture);
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

async function runSteps(page, steps = []) {
  for (const step of steps) {
    if (typeof step === "string") await getElement(page, step).click();
    else if (Array.isArray(step)) await getField(page, step[0]).fill(step[1]);
    else await pickPhoto(page, step);
  }
}

/** Signs in through the form, since `openApp` waits for tabs that a suspended member lacks. */
async function openAppAs(openApp, member, contextOptions) {
  const page = await openApp(null, { path: member ? "/sign-in" : "/", ...contextOptions });
  if (!member) return page;
  await runSteps(page, [["Email", member.email], ["Password", member.password], "Sign in"]);
  await expect(getButton(page, "Forgot password?")).toBeHidden();
  await waitForData(page);
  return page;
}

/** Opens each scene of `group` in one page, and calls `visitScene(page, sceneName)` on it. */
export async function visitScenes(openApp, group, visitScene, contextOptions = {}) {
  const { member, links } = await arrangeViewerData(group.viewer);
  const page = await openAppAs(openApp, member, contextOptions);
  await NETWORK_CONDITIONS[group.network]?.(page);

  for (const [sceneName, scene] of Object.entries(group.scenes)) {
    await test.step(sceneName, async () => {
      await scene.arrange?.(page);
      await followLink(page, getScenePath(scene, links));
      await runSteps(page, scene.steps);
      await expect(getElement(page, scene.expected)).toBeVisible();
      if (group.network !== "stalled") await waitForData(page);
      await visitScene(page, sceneName);
      await runSteps(page, scene.exitSteps);
    });
  }
}

export async function setAppearance(page, viewport, colorScheme) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
}
