import { getNoticesPath } from "@domain/common/paths";
import { buildNoticeDocument } from "@functions/notices/createNotice";
import { queryPushTokens } from "@functions/notices/pushTokens";

const CONTENT = { category: "loans", title: "Approved", body: "Ben said yes.", link: "/loans/1" };

/** Resolves to the parameters of the notice's trigger. */
export async function writeNotice(server, { uid }, overrides = {}) {
  const notice = { ...buildNoticeDocument(CONTENT, server.getNow()), ...overrides };
  const { id } = await server.db.collection(getNoticesPath(uid)).add(notice);
  return { uid, noticeId: id };
}

export async function readPushTokens(server, member) {
  const { docs } = await queryPushTokens(server.db, member.uid).get();
  return docs.map((snapshot) => snapshot.get("token")).sort();
}
