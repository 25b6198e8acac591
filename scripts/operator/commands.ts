import type { Server } from "@functions/core/server";

import { removeReview, removeTool, setMemberStatus } from "./moderation";
import { dismissReport, listReports } from "./reports";

const USAGE = `Usage: npm run operator -- COMMAND

  reports [CURSOR]          List a page of reports with their targets, oldest first
  dismiss REPORT_ID         Delete a report once it is handled
  remove-tool TOOL_ID       Delete a tool and decline its waiting requests
  remove-review REVIEW_ID   Delete a review and recalculate its subject's rating
  suspend USER_ID           Deny all access, hide tools, close the SOS, cancel unstarted loans
  reinstate USER_ID         Restore access, and the tools that the suspension hid

Set GCLOUD_PROJECT and FUNCTIONS_URL to the values of the deployed functions.
It authenticates with Application Default Credentials, unless FIRESTORE_EMULATOR_HOST is set.`;

const ID_PATTERN = /^[\w-]+$/;

/** Resolves to the text to print. */
type OperatorCommand = (server: Server) => Promise<string>;

/** Throws the usage text unless `args` is a valid command line. */
export function parseCommand(args: string[]): OperatorCommand {
  const [name, argument = ""] = args;
  if (args.length > 2) throw new Error(USAGE);
  if (name === "reports") return (server) => listReports(server, argument);
  if (!ID_PATTERN.test(argument)) throw new Error(USAGE);

  switch (name) {
    case "dismiss":
      return (server) => dismissReport(server, argument);
    case "remove-tool":
      return (server) => removeTool(server, argument);
    case "remove-review":
      return (server) => removeReview(server, argument);
    case "suspend":
      return (server) => setMemberStatus(server, argument, "suspended");
    case "reinstate":
      return (server) => setMemberStatus(server, argument, "active");
    default:
      throw new Error(USAGE);
  }
}
