import sharp from "sharp";

import { getAccountPath } from "@domain/common/paths";

import { expect, getButton, test } from "../support/browser";
import { createMember } from "../support/members";

const path = "/invite-neighbors";

test("the invite text holds the install address, code and app link", async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  const { inviteCode } = (await server.db.doc(getAccountPath(member.uid)).get()).data();
  const page = await openApp(member, { path, permissions: ["clipboard-read", "clipboard-write"] });

  await getButton(page, "Share invite").click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(new RegExp(`app: http.*code: ${inviteCode}.*overfence://invite/${inviteCode}$`, "s"));
});

test("the invite card is shared as an image", async ({ server, openApp }) => {
  const page = await openApp(await createMember(server), { path });
  await expect(page.getByRole("img", { name: "QR code to get the app" })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Share card as image").click(),
  ]);

  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: "png" });
});
