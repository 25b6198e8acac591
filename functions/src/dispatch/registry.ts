import { alertModule } from "../alerts/module";
import { chatModule } from "../chat/module";
import type { CommandHandlers, ServerModule } from "../core/serverModule";
import { loanModule } from "../loans/module";
import { mediaModule } from "../media/module";
import { memberModule } from "../members/module";
import { noticeModule } from "../notices/module";
import { safetyModule } from "../safety/module";
import { sosModule } from "../sos/module";
import { toolModule } from "../tools/module";

const MODULES: ServerModule[] = [
  memberModule,
  toolModule,
  loanModule,
  chatModule,
  sosModule,
  noticeModule,
  safetyModule,
  alertModule,
  mediaModule,
];

/** Spread by name, so that a declared command without a handler fails the type check. */
export const COMMAND_HANDLERS: CommandHandlers = {
  ping: () => ({}),
  ...memberModule.commands,
  ...toolModule.commands,
  ...loanModule.commands,
  ...chatModule.commands,
  ...sosModule.commands,
  ...noticeModule.commands,
  ...safetyModule.commands,
  ...alertModule.commands,
};

export const JOBS = MODULES.flatMap(({ jobs = [] }) => jobs);

export const SCHEDULED_TASKS = MODULES.flatMap(({ scheduledTasks = [] }) => scheduledTasks);
