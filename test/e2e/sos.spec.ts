import { addHours } from "date-fns/addHours";

import { getNoticesPath } from "@domain/common/paths";

import { expect, getButton, getField, getText, setOffline, test } from "../support/browser";
import { createMember } from "../support/members";
import { createNeighbor, sendSos } from "../support/sos";

const TITLE_LABEL = "What do you need?";

test("check 9: an SOS reaches only the member at 1 km, and a second one is blocked", async ({
  server,
  openApp,
}) => {
  const author = await createMember(server, { displayName: "Ana" });
  const nearMember = await createNeighbor(server, author, 1);
  const farMember = await createNeighbor(server, author, 5);
  const [authorPage, nearPage] = await Promise.all([openApp(author), openApp(nearMember)]);

  await getButton(authorPage, "Quick actions").click();
  await authorPage.getByRole("button", { name: /^Neighbor SOS/ }).click();
  await getField(authorPage, TITLE_LABEL).fill("Jumper cables");
  await authorPage.getByRole("radio", { name: "2 hours", exact: true }).click();
  await getButton(authorPage, "Send SOS").click();

  await expect(getText(authorPage, /^1\s*neighbor reached$/)).toBeVisible();
  const rowName = /^Ana needs a hand Jumper cables About [\d.]+ km · 2 hr left$/;
  await expect(nearPage.getByRole("button", { name: rowName })).toBeVisible();
  expect((await server.db.collection(getNoticesPath(farMember.uid)).get()).size).toBe(0);
  await expect(getButton(authorPage, "Send SOS")).toBeHidden();
  await expect(sendSos(server, author)).rejects.toThrow("You already have an open SOS.");
});

test("a neighbor replies to an SOS in a private chat", async ({ server, openApp }) => {
  const author = await createMember(server);
  const helper = await createNeighbor(server, author, 1, { displayName: "Ben" });
  await sendSos(server, author, { title: "Wet vacuum" });
  const helperPage = await openApp(helper, { path: "/sos" });

  await helperPage.getByRole("tab", { name: "Help others" }).click();
  await helperPage.getByRole("button", { name: /Wet vacuum About/ }).click();
  await getButton(helperPage, "Offer help").click();
  await getField(helperPage, "Message").fill("I have one.");
  await getButton(helperPage, "Send").click();

  const authorPage = await openApp(author, { path: "/sos" });
  await expect(getText(authorPage, /^1\s*reply$/)).toBeVisible();
  await authorPage.getByRole("button", { name: /^Ben .*I have one.* 1 unread$/ }).click();
  await expect(getField(authorPage, "Message")).toBeVisible();
});

test("closing an SOS ends it for its recipients", async ({ server, openApp }) => {
  const author = await createMember(server);
  const helper = await createNeighbor(server, author, 1);
  const { sosId } = await sendSos(server, author);
  const [authorPage, helperPage] = await Promise.all([
    openApp(author, { path: "/sos" }),
    openApp(helper, { path: `/sos/${sosId}` }),
  ]);
  await expect(getButton(helperPage, "Offer help")).toBeVisible();

  await getButton(authorPage, "Close SOS").click();
  await getButton(authorPage, "Close it").click();

  await expect(getButton(authorPage, "Send SOS")).toBeVisible();
  await expect(getText(helperPage, "This SOS has ended")).toBeVisible();
});

test("an SOS ends on screen at its expiry, without the schedule", async ({ server, openApp }) => {
  const author = await createMember(server);
  const helper = await createNeighbor(server, author, 1);
  const { sosId } = await sendSos(server, author, { hours: 1 });
  const page = await openApp(helper);

  await page.clock.setSystemTime(addHours(server.getNow(), 1));
  await page.goto(`/sos/${sosId}`);

  await expect(getText(page, "This SOS has ended")).toBeVisible();
});

test("an SOS that fails offline is kept across a restart, until it is sent", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createMember(server), { path: "/sos" });
  await getField(page, TITLE_LABEL).fill("Tall ladder");
  await setOffline(page, true);
  await getButton(page, "Send SOS").click();
  await expect(getText(page, "No connection. Check your signal and try again.")).toBeVisible();

  await setOffline(page, false);
  await page.reload();
  await expect(getField(page, TITLE_LABEL)).toHaveValue("Tall ladder");

  await getButton(page, "Send SOS").click();
  await getButton(page, "Close SOS").click();
  await getButton(page, "Close it").click();
  await expect(getField(page, TITLE_LABEL)).toHaveValue("");
});

test("a search with no result prefills an SOS", async ({ server, openApp }) => {
  const page = await openApp(await createMember(server), { path: "/search" });

  await getField(page, "Search tools").fill("zamboni");
  await getButton(page, "Send a Neighbor SOS").click();

  await expect(getField(page, TITLE_LABEL)).toHaveValue(/zamboni$/);
});
