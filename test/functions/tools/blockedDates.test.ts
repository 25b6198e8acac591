import { range } from "es-toolkit";

import { addLocalDays } from "@domain/common/dates";
import { LIMITS } from "@domain/limits";

import { createLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";

const server = createTestServer();
let owner;
let tool;

beforeEach(async () => {
  server.setNow("2030-06-01T10:00:00-07:00");
  owner = await createMember(server);
  tool = await createTool(server, owner);
});
afterAll(() => server.close());

const readBlockedRanges = async () => (await server.readDocument(`tools/${tool.id}`)).blockedRanges;
const lendTool = (options) => createLoan(server, { lender: owner, tool, ...options });
const blockDates = (startDate, endDate, member = owner) =>
  server.runCommand(member, "blockToolDates", { toolId: tool.id, startDate, endDate });
const unblockDates = (startDate, endDate, member = owner) =>
  server.runCommand(member, "unblockToolDates", { toolId: tool.id, startDate, endDate });

test("blocked dates cannot be requested", async () => {
  await blockDates("2030-06-10", "2030-06-12");

  await expect(lendTool({ startDate: "2030-06-12" })).rejects.toThrow(
    "Not available for these dates",
  );
});

test("unblocking the middle of a range keeps both ends blocked", async () => {
  await blockDates("2030-06-10", "2030-06-14");

  await unblockDates("2030-06-12", "2030-06-12");

  expect(await readBlockedRanges()).toEqual([
    { startDate: "2030-06-10", endDate: "2030-06-11" },
    { startDate: "2030-06-13", endDate: "2030-06-14" },
  ]);
});

test("booked dates cannot be blocked", async () => {
  await lendTool({ state: "approved", startDate: "2030-06-10", endDate: "2030-06-12" });

  await expect(blockDates("2030-06-12", "2030-06-14")).rejects.toThrow("has booked");
});

test("today cannot be blocked while the tool is overdue", async () => {
  await lendTool({ state: "active", endDate: "2030-06-02" });
  server.advanceTime({ days: 4 });

  await expect(blockDates("2030-06-05", "2030-06-06")).rejects.toThrow("has booked");
});

test("today is the tool's local date", async () => {
  server.setNow("2030-06-04T18:30:00-07:00");

  await blockDates("2030-06-04", "2030-06-04");

  expect(await readBlockedRanges()).toHaveLength(1);
});

test("past ranges are dropped on the next change", async () => {
  await blockDates("2030-06-02", "2030-06-03");
  server.advanceTime({ days: 5 });

  await blockDates("2030-06-20", "2030-06-21");

  expect(await readBlockedRanges()).toEqual([{ startDate: "2030-06-20", endDate: "2030-06-21" }]);
});

test.each([
  ["in the past", "2030-05-31", "2030-06-02"],
  ["reversed", "2030-06-12", "2030-06-10"],
  ["more than a year ahead", "2031-05-30", "2031-06-02"],
  ["not on the calendar", "2030-06-31", "2030-07-02"],
])("dates that are %s are rejected", async (_description, startDate, endDate) => {
  await expect(blockDates(startDate, endDate)).rejects.toMatchObject({ code: "invalid-argument" });
});

test("a range past the count limit is rejected", async () => {
  const blockedRanges = range(LIMITS.toolBlockedRangeMaxCount)
    .map((index) => addLocalDays("2030-07-01", index * 2))
    .map((date) => ({ startDate: date, endDate: date }));
  await server.db.doc(`tools/${tool.id}`).update({ blockedRanges });

  await expect(blockDates("2030-06-10", "2030-06-10")).rejects.toMatchObject({
    code: "resource-exhausted",
  });
});

test.each([
  ["block", blockDates],
  ["unblock", unblockDates],
])("only the owner can %s dates", async (_action, changeDates) => {
  const stranger = await createMember(server);

  await expect(changeDates("2030-06-10", "2030-06-12", stranger)).rejects.toMatchObject({
    code: "permission-denied",
  });
});
