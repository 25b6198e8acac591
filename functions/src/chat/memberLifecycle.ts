import type { Server } from "../core/server";
import { syncNameField } from "../members/nameCopies";
import { deleteOrphanedConversations } from "./orphanedConversations";

export function syncChatMemberCopies(server: Server, uid: string): Promise<void> {
  const query = server.db.collection("threads").where("participantIds", "array-contains", uid);
  return syncNameField(server, uid, query, `participantNames.${uid}`);
}

/** A thread is also the other participant's history, so it is deleted only when both have left. */
export function removeChatMemberData(server: Server, uid: string): Promise<void> {
  return deleteOrphanedConversations(server, "threads", uid, ({ ref }) => ref.delete());
}
