import { chunk, countBy, delay, isEqual, noop, range, sumBy, uniq } from "es-toolkit";

import { addLocalDays, getLocalDate } from "@domain/common/dates";

import { getFunctionsUrl, TEST_ADDRESS } from "../../dev/runtime/environment";
import { createDirectThread, writeMessage } from "../support/chat";
import { getEmulatorServer } from "../support/emulatorServer";
import { createBorrower, createLoan, readLoan } from "../support/loans";
import { createMember } from "../support/members";
import {
  createConfirmationDraft,
  createHandoffDraft,
  createPhone,
  createRequestDraft,
} from "../support/phone";
import { createTool } from "../support/tools";
import { createRandom } from "./random";
import { recordViolation } from "./violations";

/** Keeps each member within the rate limits. */
const LOANS_PER_PAIR = 20;
/** The events of the five commands that one loan queues. Each is queued with one message. */
const QUEUED_EVENT_TYPES = [
  "requested",
  "pickupRecorded",
  "pickupConfirmed",
  "returnRecorded",
  "returnConfirmed",
];
const ITEMS_PER_LOAN = 2 * QUEUED_EVENT_TYPES.length;
const FAULT_PROBABILITY = 0.15;
const POLL_INTERVAL_MS = 20;
const RESTART_PROBABILITY = 0.25;
const RESTART_MAX_DELAY_MS = 250;
const DRAIN_TIMEOUT_MS = 180_000;

/** Resolves once `draft` and a message are stored. Either may still be unsent. */
async function queueItems(pair, phone, draft) {
  const { outbox } = phone;
  const isDraftItem = ({ input }) => input === draft.input;
  const text = `Message ${pair.messages.length}`;
  // A restart abandons this promise. A rejected command shows up as a missing event.
  outbox.submitCommand(draft).catch(noop);
  await new Promise((resolve) => {
    outbox.store.state.subscribe(({ items }) => items.some(isDraftItem) && resolve());
  });
  await outbox.enqueueMessage(pair.threadPath, text);
  pair.messages.push({ senderId: phone.member.uid, text });
  pair.report.queued += 2;
}

/** Restarts `phone` at random, then waits until it has no item of `kind`. Retries rejected items. */
async function drainOutbox({ random, report }, phone, kind) {
  while (random.drawBoolean(RESTART_PROBABILITY)) {
    await delay(random.drawInteger(0, RESTART_MAX_DELAY_MS));
    report.restarts += 1;
    await phone.restart();
  }

  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  while (phone.outbox.store.items.some((item) => item.kind === kind)) {
    const { items } = phone.outbox.store;
    if (Date.now() > deadline) throw new Error(`Items were not sent: ${JSON.stringify(items)}`);
    for (const { id } of items.filter(({ rejection }) => rejection !== null)) {
      report.manualRetries += 1;
      await phone.outbox.retryItem(id);
    }
    // On a phone, the system's network event prompts this check.
    if (!phone.services.connectivity.isOnline) void phone.services.connectivity.check();
    await delay(POLL_INTERVAL_MS);
  }
}

function countDelivery(report, copyCount) {
  if (copyCount === 0) report.lost += 1;
  if (copyCount > 1) report.doubled += 1;
}

/** Takes one loan from its request to its confirmed return. Only the approval skips the outbox. */
async function runLoan(pair, message) {
  const { server, random, report, lenderPhone, borrowerPhone, toolId } = pair;
  const startDate = addLocalDays(getLocalDate(new Date(), "America/Los_Angeles"), 1);
  const request = { toolId, startDate, endDate: addLocalDays(startDate, 1), message };
  await queueItems(pair, borrowerPhone, createRequestDraft(request));
  await drainOutbox(pair, borrowerPhone, "command");
  const { docs } = await server.db.collection("loans").where("message", "==", message).get();
  countDelivery(report, docs.length);
  if (docs.length === 0) return;

  const loanId = docs[0].id;
  const queueRecord = (phone, stage) =>
    queueItems(pair, phone, createHandoffDraft({ loanId, stage }, random.drawInteger(1, 3)));
  async function queueConfirmation(phone, stage) {
    const photoUrls = (await readLoan(server, loanId))[`${stage}Photos`];
    await queueItems(pair, phone, createConfirmationDraft({ loanId, stage, photoUrls }));
  }

  await server.runCommand(lenderPhone.member, "approveLoan", { loanId });
  await queueRecord(lenderPhone, "pickup");
  await drainOutbox(pair, lenderPhone, "command");
  // The server rejects the return if it overtakes the confirmation of the pickup.
  await queueConfirmation(borrowerPhone, "pickup");
  await queueRecord(borrowerPhone, "return");
  await drainOutbox(pair, borrowerPhone, "command");
  await queueConfirmation(lenderPhone, "return");
  await drainOutbox(pair, lenderPhone, "command");

  const eventCounts = countBy((await readLoan(server, loanId)).events, ({ type }) => type);
  for (const type of QUEUED_EVENT_TYPES.slice(1)) countDelivery(report, eventCounts[type] ?? 0);
}

async function checkMessages({ server, report, threadPath, messages }, { member }) {
  const { docs } = await server.db.collection(`${threadPath}/messages`).orderBy("sentAt").get();
  const listOwnTexts = (allMessages) =>
    allMessages.filter(({ senderId }) => senderId === member.uid).map(({ text }) => text);
  const storedTexts = listOwnTexts(docs.map((snapshot) => snapshot.data()));
  const expectedTexts = listOwnTexts(messages);

  const textCounts = countBy(storedTexts, (text) => text);
  for (const text of expectedTexts) countDelivery(report, textCounts[text] ?? 0);
  if (!isEqual(uniq(storedTexts), expectedTexts)) {
    throw new Error(`${threadPath} has the messages ${storedTexts}, expected ${expectedTexts}.`);
  }
}

async function createFaultyPhone(member, random, report) {
  const phone = await createPhone(member);
  phone.injectFaults(() => {
    if (!random.drawBoolean(FAULT_PROBABILITY)) return undefined;
    const isRequestDropped = random.drawBoolean();
    report[isRequestDropped ? "droppedRequests" : "droppedReplies"] += 1;
    return isRequestDropped ? "dropRequest" : "dropReply";
  });
  return phone;
}

async function createPair(seed, report) {
  const server = getEmulatorServer();
  const random = createRandom(seed);
  const lender = await createMember(server);
  const borrower = await createBorrower(server);
  const { conversationId } = await createDirectThread(server, lender, borrower);
  return {
    seed,
    server,
    random,
    report,
    toolId: (await createTool(server, lender)).id,
    threadPath: `threads/${conversationId}`,
    messages: [],
    lenderPhone: await createFaultyPhone(lender, random, report),
    borrowerPhone: await createFaultyPhone(borrower, random, report),
  };
}

async function runPair(pair, loanNumbers) {
  const phones = [pair.lenderPhone, pair.borrowerPhone];
  try {
    for (const loanNumber of loanNumbers) await runLoan(pair, `Loan ${loanNumber}`);
    for (const phone of phones) {
      await drainOutbox(pair, phone, "message");
      await checkMessages(pair, phone);
    }
    const crashCount = sumBy(phones, ({ crashReports }) => crashReports.length);
    if (crashCount > 0) throw new Error(`The phones sent ${crashCount} crash reports.`);
  } catch (error) {
    recordViolation(pair.report, pair.seed, error);
  } finally {
    await Promise.all(phones.map((phone) => phone.close()));
  }
}

/** The emulator starts another process for each request that arrives during a cold start. */
export async function warmUpFunctions() {
  const server = getEmulatorServer();
  const { id, lender } = await createLoan(server);
  await writeMessage(server, { collection: "loans", conversationId: id }, lender, "Hello");
  await fetch(`${getFunctionsUrl(TEST_ADDRESS)}/media`);
}

/** Sends at least `itemCount` items from pairs of phones with a faulty network to the functions. */
export async function runOutboxStress({ firstSeed, itemCount }) {
  const report = {
    queued: 0,
    lost: 0,
    doubled: 0,
    droppedRequests: 0,
    droppedReplies: 0,
    restarts: 0,
    manualRetries: 0,
    violations: [],
  };
  const loanNumbers = range(Math.ceil(itemCount / ITEMS_PER_LOAN));
  // One pair at a time: in the emulator, a transaction's query locks its whole collection.
  for (const [index, pairLoanNumbers] of chunk(loanNumbers, LOANS_PER_PAIR).entries()) {
    await runPair(await createPair(firstSeed + index, report), pairLoanNumbers);
    console.log(`Outbox: ${report.queued} items`);
  }
  return report;
}
