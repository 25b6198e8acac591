/** Reloads the app without its offline cache, so that it has to wait for the member's profile. */
export async function restartWithoutCache(page) {
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes("/cache/")) localStorage.removeItem(key);
    }
  });
  await page.goto("/");
}

/** Reloads the app with every outbox item marked as the server's rejection leaves it. */
export async function restartWithRejectedItems(page) {
  await page.evaluate(() => {
    const rejections = {
      message: "This neighbor can't receive your messages.",
      command: "This request was cancelled.",
    };
    for (const [key, json] of Object.entries(localStorage)) {
      if (!key.includes("/outbox/")) continue;
      const item = JSON.parse(json);
      localStorage.setItem(key, JSON.stringify({ ...item, rejection: rejections[item.kind] }));
    }
  });
  await page.goto("/");
}

/** Makes Search throw, since it normalizes its text while it renders. */
export function injectRenderError(page) {
  return page.evaluate(() => {
    Object.assign(String.prototype, {
      normalize() {
        throw new Error("Injected render error");
      },
    });
  });
}
