import { withTimeout } from "es-toolkit";
import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Firestore,
} from "firebase/firestore";

import { getReportPath, getReportTargetPath, type Report } from "@domain/safety/report";

import { hasErrorCode } from "@/utils/errors";
import { NetworkError } from "@/utils/networkError";

import type { Services } from "../core/services";

const TIMEOUT_MS = 20_000;

type NewReport = Omit<Report, "id" | "createdAt">;
export type ReportOutcome = "sent" | "duplicate" | "targetRemoved";

/** A target that the rules hide, such as a paused tool, still exists. */
async function isTargetRemoved(db: Firestore, report: NewReport): Promise<boolean> {
  try {
    const snapshot = await getDocFromServer(doc(db, getReportTargetPath(report)));
    return !snapshot.exists();
  } catch (error) {
    if (hasErrorCode(error, "permission-denied")) return false;
    throw error;
  }
}

/** A transaction, unlike `setDoc`, fails when offline and leaves nothing in the SDK's own queue. */
async function writeReport(db: Firestore, report: NewReport): Promise<ReportOutcome> {
  const reference = doc(db, getReportPath(report.reporterId, report));
  const data = { ...report, createdAt: serverTimestamp() };
  try {
    await runTransaction(db, (transaction) => Promise.resolve(transaction.set(reference, data)), {
      maxAttempts: 1,
    });
    return "sent";
  } catch (error) {
    if (!hasErrorCode(error, "permission-denied")) throw error;
    // The rules deny a duplicate and a missing target alike, and no member can read a report.
    return (await isTargetRemoved(db, report)) ? "targetRemoved" : "duplicate";
  }
}

/** Rejects with a `NetworkError` when the server is unreachable. Safe to repeat. */
export async function sendReport(
  { firebase, connectivity }: Services,
  report: NewReport,
): Promise<ReportOutcome> {
  if (!connectivity.isOnline) throw new NetworkError();
  try {
    return await withTimeout(() => writeReport(firebase.db, report), TIMEOUT_MS);
  } catch (error) {
    throw (await connectivity.check()) ? error : new NetworkError();
  }
}
