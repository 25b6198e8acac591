import assert from "node:assert/strict";

import { isUndefined, omitBy } from "es-toolkit";

import { DomainError } from "@domain/common/errors";
import { deliverMessage } from "@functions/chat/deliverMessage";

import { createTestServer } from "../../support/server";
import { createRandom } from "../random";
import { assertEventualInvariants, assertInvariants } from "./invariants";
import { readState } from "./state";

/** A command that has yet to succeed in a world is this many times as likely to be drawn. */
const UNREACHED_COMMAND_BOOST = 5;

export function incrementCount(counts, name) {
  counts[name] = (counts[name] ?? 0) + 1;
}

/** A few members on a database and a clock of their own. Each world adds to the shared `report`. */
export class World {
  server = createTestServer();
  /** What happened so far, one line for each command or step. */
  log = [];
  committedCalls = [];
  commandCount = 0;
  /** The trigger parameters of the messages whose trigger has yet to run. */
  undeliveredMessages = [];

  constructor(seed, targetCommandCount, report) {
    this.random = createRandom(seed);
    this.targetCommandCount = targetCommandCount;
    this.report = report;
  }

  get progress() {
    return this.commandCount / this.targetCommandCount;
  }

  drawCandidate(candidates) {
    const reachedCommands = new Set(this.committedCalls.map(({ command }) => command));
    const weightedCandidates = candidates.map((candidate) => {
      const boost = reachedCommands.has(candidate.command) ? 1 : UNREACHED_COMMAND_BOOST;
      return { candidate, weight: candidate.weight * boost };
    });
    return this.random.drawWeighted(weightedCandidates)?.candidate;
  }

  async createCall({ uid, command, createInput }) {
    const id = `call-${this.random.drawInteger(0, 2 ** 29)}`;
    return { uid, command, id, input: await createInput() };
  }

  /** Resolves to the result of `call`, or to null for a `DomainError`. Other errors are thrown. */
  async sendCall(call) {
    const { uid, command, id, input } = call;
    const description = `${uid} ${command} ${id} ${JSON.stringify(input)}`;
    this.commandCount += 1;
    try {
      const member = { uid, email: `${uid}@example.com` };
      const result = await this.server.runCommand(member, command, input, { id });
      this.log.push(`${description} -> ${JSON.stringify(result)}`);
      this.recordResult(call, omitBy(result, isUndefined));
      return result;
    } catch (error) {
      this.log.push(`${description} -> ${error}`);
      if (!(error instanceof DomainError)) throw error;
      incrementCount(this.report.rejectionCounts, command);
      return null;
    }
  }

  recordResult(call, result) {
    const firstCall = this.committedCalls.find(({ id }) => id === call.id);
    if (firstCall) {
      assert.deepEqual(result, firstCall.result, `The replay of ${call.id} had another result.`);
      return;
    }
    this.committedCalls.push({ ...call, result });
    incrementCount(this.report.successCounts, call.command);
  }

  /** Runs the triggers of new messages and jobs. Like the real ones, they may run more than once. */
  async runTriggers() {
    for (const params of this.undeliveredMessages.toReversed()) {
      await deliverMessage(this.server, params);
    }
    this.undeliveredMessages = [];
    await this.server.runJobs();
  }

  async checkState({ isSettled = false } = {}) {
    this.state = await readState(this.server, this.state);
    assertInvariants(this.state);
    if (isSettled) assertEventualInvariants(this.state);
  }

  async checkStateUnchanged(cause, previousVersions = this.state.versions) {
    await this.checkState();
    const { versions } = this.state;
    const changedPaths = Object.keys({ ...previousVersions, ...versions }).filter(
      (path) => versions[path] !== previousVersions[path],
    );
    assert(changedPaths.length === 0, `${cause} changed ${changedPaths.join(", ")}.`);
  }
}
