import { randomUUID } from "node:crypto";

import { addMinutes } from "date-fns/addMinutes";

import type { CommandInput, CommandName, CommandResult } from "@domain/commands";
import type { Server } from "@functions/core/server";
import { runCommand } from "@functions/dispatch/runCommand";

import { getEmail, type MemberKey } from "./members";

const MINUTES_PER_STEP = 7;

/** Runs the real commands as sample members, on a clock that can be set to the past. */
export class SeedContext {
  readonly server: Server;

  constructor(
    server: Server,
    public now: Date,
  ) {
    this.server = { ...server, getNow: () => this.now };
  }

  advanceClock(): void {
    this.now = addMinutes(this.now, MINUTES_PER_STEP);
  }

  /** A sample member's uid is their key. */
  async runCommand<Name extends CommandName>(
    uid: MemberKey,
    command: Name,
    input: CommandInput<Name>,
  ) {
    this.advanceClock();
    const caller = { uid, email: getEmail(uid), signedInAt: this.now };
    const result = await runCommand(this.server, caller, { command, id: randomUUID(), input });
    return result as CommandResult<Name>;
  }
}
