import { FieldPath, Timestamp, type QueryDocumentSnapshot } from "firebase-admin/firestore";

import { normalizeSingleLineText } from "@domain/common/text";
import { reviewSchema } from "@domain/loans/review";
import { memberSchema } from "@domain/members/member";
import { getReportTargetPath, reportSchema, type ReportTarget } from "@domain/safety/report";
import { toolSchema } from "@domain/tools/tool";
import { parseDocument } from "@functions/core/documents";
import type { Server } from "@functions/core/server";

export const REPORT_PAGE_SIZE = 20;

/** Strips escape sequences and line breaks, so a member's text cannot forge or hide output. */
export function quoteText(text: string): string {
  return JSON.stringify(normalizeSingleLineText(text));
}

async function describeTarget({ db }: Server, target: ReportTarget): Promise<string> {
  const label = `${target.targetType} ${target.targetId}`;
  const snapshot = await db.doc(getReportTargetPath(target)).get();
  if (!snapshot.exists) return `${label} (removed)`;

  switch (target.targetType) {
    case "user": {
      const { status, displayName } = parseDocument(snapshot, memberSchema);
      return `${label} (${status}) ${quoteText(displayName)}`;
    }
    case "tool": {
      const tool = parseDocument(snapshot, toolSchema);
      const texts = [tool.name, tool.description, ...tool.parts, ...tool.photoUrls].map(quoteText);
      return `${label} (${tool.status}, owner ${tool.ownerId}) ${texts.join(" ")}`;
    }
    case "review": {
      const { stars, authorId, subjectId, text } = parseDocument(snapshot, reviewSchema);
      return `${label} (${stars}/5, author ${authorId}, subject ${subjectId}) ${quoteText(text)}`;
    }
  }
}

async function describeReport(server: Server, snapshot: QueryDocumentSnapshot): Promise<string> {
  const report = parseDocument(snapshot, reportSchema);
  const [reporter, target] = await Promise.all([
    describeTarget(server, { targetType: "user", targetId: report.reporterId }),
    describeTarget(server, report),
  ]);
  return [
    `Report ${report.id}`,
    `  Created:  ${report.createdAt.toISOString()}`,
    `  Reporter: ${reporter}`,
    `  Target:   ${target}`,
    `  Reason:   ${quoteText(report.reason)}`,
  ].join("\n");
}

/** Holds the sort values themselves, so it stays valid after its report is dismissed. */
function formatCursor(snapshot: QueryDocumentSnapshot): string {
  const { seconds, nanoseconds } = snapshot.get("createdAt") as Timestamp;
  return [seconds, nanoseconds, snapshot.id].join(".");
}

function parseCursor(cursor: string): [Timestamp, string] {
  const [, seconds, nanoseconds, reportId] = /^(\d+)\.(\d+)\.([\w-]+)$/.exec(cursor) ?? [];
  if (!reportId) throw new Error(`Invalid cursor "${cursor}".`);
  return [new Timestamp(Number(seconds), Number(nanoseconds)), reportId];
}

export async function listReports(server: Server, cursor?: string): Promise<string> {
  const query = server.db
    .collection("reports")
    .orderBy("createdAt")
    .orderBy(FieldPath.documentId())
    .limit(REPORT_PAGE_SIZE + 1);
  const { docs } = await (cursor ? query.startAt(...parseCursor(cursor)) : query).get();
  if (docs.length === 0) return "No reports.";

  const page = docs.slice(0, REPORT_PAGE_SIZE);
  const sections = await Promise.all(page.map((snapshot) => describeReport(server, snapshot)));
  const nextReport = docs[REPORT_PAGE_SIZE];
  if (nextReport) {
    sections.push(`Next page: npm run operator -- reports ${formatCursor(nextReport)}`);
  }
  return sections.join("\n\n");
}

export async function dismissReport({ db }: Server, reportId: string): Promise<string> {
  const snapshot = await db.doc(`reports/${reportId}`).get();
  if (!snapshot.exists) throw new Error(`No document at ${snapshot.ref.path}.`);
  await snapshot.ref.delete();
  return `Dismissed report ${reportId}.`;
}
