import assert from "node:assert/strict";

import { compact, partition } from "es-toolkit";

import { writeMessage } from "../../support/chat";
import { readDocumentVersions } from "../../support/documentVersions";
import { getConversationRef, listCandidates } from "./candidates";

const CLOCK_JUMP_HOURS = [1, 7, 23, 24, 47, 49, 4 * 24, 18 * 24, 18 * 24];
/** Commands that compete for a tool's dates. */
const BOOKING_COMMANDS = ["approveLoan", "approveExtension", "confirmHandoff", "blockToolDates"];
/** Commands without a `toolId` that still change a tool's loans. */
const MEMBER_COMMANDS = ["deleteAccount", "blockMember", "updateDisplayName"];

/** Unlike `Promise.all`, it leaves no operation running when it rejects. */
async function awaitAll(operations) {
  await Promise.allSettled(operations);
  return Promise.all(operations);
}

function listAllowedCandidates(world) {
  return listCandidates(world).filter(({ isAllowed }) => isAllowed);
}

/** Sometimes leaves the triggers pending, so that later commands overtake them. */
async function finishStep(world) {
  const isSettled = world.random.drawBoolean(0.6);
  if (isSettled) await world.runTriggers();
  await world.checkState({ isSettled });
}

async function sendOneOf(world, candidates) {
  const call = await world.createCall(world.drawCandidate(candidates));
  // Creating the call may have uploaded a photo.
  const versions = call.input.photoUrls && (await readDocumentVersions(world.server));
  if (await world.sendCall(call)) await finishStep(world);
  else await world.checkStateUnchanged(`The rejected ${call.command}`, versions);
}

function sendAllowedCommand(world) {
  return sendOneOf(world, listAllowedCandidates(world));
}

function sendForbiddenCommand(world) {
  const candidates = listCandidates(world).filter(({ isAllowed }) => !isAllowed);
  return sendOneOf(world, candidates);
}

/** A deleted member's receipts are gone, so only their replays may be rejected. */
async function replayCommand(world) {
  const call = world.random.drawItem(world.committedCalls.slice(-10));
  const isActive = world.state.activeMembers.some(({ id }) => id === call.uid);
  const result = await world.sendCall(call);
  assert(result || !isActive, `The replay of ${call.id} was rejected.`);
  await world.checkStateUnchanged(`The replay of ${call.id}`);
}

async function sendCommandTwiceAtOnce(world) {
  const call = await world.createCall(world.drawCandidate(listAllowedCandidates(world)));
  const results = await awaitAll([world.sendCall(call), world.sendCall(call)]);
  assert.deepEqual(results[0], results[1], `The two copies of ${call.id} had different results.`);
  await finishStep(world);
}

/** Sends up to three commands that concern one tool, while the pending triggers run. */
async function raceCommands(world) {
  const candidates = listAllowedCandidates(world);
  const first = world.drawCandidate(candidates);
  const competitors = candidates.filter(
    (other) =>
      other !== first && (other.toolId === first.toolId || MEMBER_COMMANDS.includes(other.command)),
  );
  const groups = partition(competitors, ({ command }) => BOOKING_COMMANDS.includes(command));
  const calls = [];
  for (const candidate of compact([first, ...groups.map((group) => world.drawCandidate(group))])) {
    calls.push(await world.createCall(candidate));
  }
  await awaitAll([...calls.map((call) => world.sendCall(call)), world.runTriggers()]);
  await finishStep(world);
}

async function sendMessage(world) {
  const { server, random, state } = world;
  const conversation = random.drawItem([...state.loans.slice(-3), ...state.threads]);
  if (!conversation) return;
  const sender = { uid: random.drawItem(conversation.participantIds) };
  const params = await writeMessage(server, getConversationRef(conversation), sender, "Hello");
  world.undeliveredMessages.push(params);
  await finishStep(world);
}

async function runTriggersTwiceAtOnce(world) {
  await awaitAll([world.runTriggers(), world.runTriggers()]);
  await world.checkState({ isSettled: true });
}

/** The schedule then runs once, twice at once, or not at all, as when it is late. */
async function jumpClock(world) {
  const { server, random } = world;
  server.advanceTime({ hours: random.drawItem(CLOCK_JUMP_HOURS) });
  const runCount = random.drawItem([0, 0, 1, 1, 1, 2]);
  await awaitAll(Array.from({ length: runCount }, server.runScheduledTasks));
  await finishStep(world);
}

async function repeatSchedule(world) {
  await world.runTriggers();
  await world.server.runScheduledTasks();
  await world.runTriggers();
  await world.checkState({ isSettled: true });
  await world.server.runScheduledTasks();
  await world.checkStateUnchanged("The second run of the schedule");
}

export const STEPS = [
  { weight: 56, run: sendAllowedCommand },
  { weight: 5, run: sendForbiddenCommand },
  { weight: 6, run: replayCommand },
  { weight: 2, run: sendCommandTwiceAtOnce },
  { weight: 7, run: raceCommands },
  { weight: 7, run: sendMessage },
  { weight: 2, run: runTriggersTwiceAtOnce },
  { weight: 7, run: jumpClock },
  { weight: 1, run: repeatSchedule },
];
