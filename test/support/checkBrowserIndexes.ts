import { PROJECT_ID } from "../../dev/runtime/environment";
import { assertIndexesDeclared } from "./indexes";

/** Runs after the browser tests, and covers every query that their screens and functions made. */
export default function checkBrowserIndexes() {
  return assertIndexesDeclared(PROJECT_ID);
}
