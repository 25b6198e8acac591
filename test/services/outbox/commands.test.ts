import { noop } from "es-toolkit";

import { NetworkError } from "@/utils/networkError";
import { LIMITS } from "@domain/limits";

import { getEmulatorServer } from "../../support/emulatorServer";
import { createBorrower, createLoan, readLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { CAMERA_PHOTO_URI, createHandoffDraft, createPhone, waitUntil } from "../../support/phone";

const server = getEmulatorServer();
const UPLOAD_PATTERN = /media\?path=/;

let lender, borrower, loan, phone;

beforeAll(async () => {
  lender = await createMember(server);
  borrower = await createBorrower(server);
});
beforeEach(async () => {
  loan = await createLoan(server, { state: "approved", lender, borrower });
  phone = await createPhone(lender);
});
afterEach(() => phone.close());

function submitPickup() {
  const input = { loanId: loan.id, stage: "pickup", note: "Scratched" };
  return phone.outbox.submitCommand(createHandoffDraft(input));
}

async function countRecordedPickups() {
  await phone.waitForOutbox();
  const { events } = await readLoan(server, loan.id);
  return events.filter(({ type }) => type === "pickupRecorded").length;
}

function cancelLoan() {
  return server.runCommand(borrower, "cancelLoan", { loanId: loan.id });
}

test("a sent handoff leaves nothing on the phone", async () => {
  expect(await submitPickup()).toEqual({ status: "sent", result: {} });
  expect([...phone.values.keys(), ...phone.files.keys()]).toEqual([CAMERA_PHOTO_URI]);
});

test("a handoff counts as sent when its files cannot be deleted", async () => {
  jest.spyOn(phone.fileStorage, "deleteDirectory").mockRejectedValue(new Error("Disk I/O error"));
  expect(await submitPickup()).toMatchObject({ status: "sent" });
});

test("an offline handoff outlives a restart and the camera's file", async () => {
  await phone.setOffline(true);
  await submitPickup();
  phone.files.delete(CAMERA_PHOTO_URI);

  await phone.restart();
  await phone.setOffline(false);

  expect(await countRecordedPickups()).toBe(1);
});

test.each(["dropRequest", "dropReply"])("a handoff is recorded once after %s", async (fault) => {
  void phone.injectFaultOnce(/recordHandoff/, fault);
  expect(await submitPickup()).toEqual({ status: "queued" });
  expect(await countRecordedPickups()).toBe(1);
});

test("a rejection of the first attempt goes to the form instead of the outbox", async () => {
  await cancelLoan();
  await expect(submitPickup()).rejects.toThrow("This request was cancelled.");
  expect(phone.outbox.store.items).toEqual([]);
});

test("a rejection of the first attempt stays in the outbox once the form has closed", async () => {
  await cancelLoan();
  const isFormOpen = () => false;

  await phone.outbox.submitCommand(
    createHandoffDraft({ loanId: loan.id, stage: "pickup" }),
    isFormOpen,
  );

  expect(phone.outbox.store.items).toMatchObject([{ rejection: "This request was cancelled." }]);
});

test("a rejected queued handoff keeps its reason, note and photo", async () => {
  await phone.setOffline(true);
  await submitPickup();
  await cancelLoan();

  await phone.setOffline(false);
  await phone.waitForOutbox();

  const [item] = phone.outbox.store.items;
  expect(item).toMatchObject({
    rejection: "This request was cancelled.",
    input: { note: "Scratched" },
  });
  expect(phone.files.has(item.photos[0].fileKey)).toBe(true);
});

test("an upload that fails while online is retried three times", async () => {
  const upload = jest.spyOn(phone.services.adapters.mediaStore, "upload");
  phone.injectFaults((requestText) =>
    UPLOAD_PATTERN.test(requestText) ? "dropRequest" : undefined,
  );

  await expect(submitPickup()).rejects.toThrow("Photo not saved — retry");
  expect(upload).toHaveBeenCalledTimes(1 + LIMITS.uploadRetryCount);
});

test("losing the connection during an upload uses no retry", async () => {
  const { mediaStore } = phone.services.adapters;
  const upload = jest.spyOn(mediaStore, "upload").mockImplementation(async () => {
    phone.injectFaults(() => "dropRequest");
    throw new NetworkError();
  });
  await submitPickup();
  while (upload.mock.calls.length <= 1 + LIMITS.uploadRetryCount) {
    await phone.setOffline(false);
    await waitUntil(() => !phone.services.connectivity.isOnline);
  }

  upload.mockRestore();
  await phone.setOffline(false);

  expect(await countRecordedPickups()).toBe(1);
});

test("a handoff on a hanging connection is queued as offline, and sent later", async () => {
  phone.injectFaults(() => "stall");

  expect(await submitPickup()).toEqual({ status: "queued" });
  expect(phone.services.connectivity.isOnline).toBe(false);

  await phone.setOffline(false);
  expect(await countRecordedPickups()).toBe(1);
});

test("a stalled upload does not delay the loan's messages", async () => {
  const stall = phone.injectFaultOnce(UPLOAD_PATTERN, "stall");
  submitPickup().catch(noop);
  await stall;

  await phone.outbox.enqueueMessage(`loans/${loan.id}`, "Almost there");
  await waitUntil(() => phone.outbox.store.items.length === 1);

  expect(phone.outbox.store.state.getState().sentItems).toMatchObject([{ text: "Almost there" }]);
});

test("a retry uploads a photo again that the server deleted as unused", async () => {
  phone.injectFaults((requestText) => (/"command"/.test(requestText) ? "dropRequest" : undefined));
  await submitPickup();
  const [{ id, photos }] = phone.outbox.store.items;
  await server.db.doc(`photos/${new URL(photos[0].url).searchParams.get("id")}`).delete();
  await phone.setOffline(false);
  expect(await countRecordedPickups()).toBe(0);

  await phone.outbox.retryItem(id);

  expect(await countRecordedPickups()).toBe(1);
});
