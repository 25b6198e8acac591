import type { CommandName, CommandResult, Commands, ParsedCommandInput } from "@domain/commands";
import type { Member } from "@domain/members/member";

import type { Caller } from "./caller";
import type { Server } from "./server";
import type { TransactionContext } from "./transaction";

export interface SignedInContext extends TransactionContext {
  caller: Caller;
  member: Member | null;
}

export interface MemberContext extends SignedInContext {
  member: Member;
}

type CommandContext<Name extends CommandName> = Commands[Name] extends { access: "public" }
  ? Server
  : Commands[Name] extends { access: "signedIn" }
    ? SignedInContext
    : MemberContext;

export type CommandHandler<Name extends CommandName> = (
  context: CommandContext<Name>,
  input: ParsedCommandInput<Name>,
) => CommandResult<Name> | Promise<CommandResult<Name>>;

export type CommandHandlers = { [Name in CommandName]: CommandHandler<Name> };

/** Runs on every tick of the schedule. It must be idempotent and read in pages. */
export type ScheduledTask = (server: Server) => Promise<void>;
