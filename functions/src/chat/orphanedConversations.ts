import type { QueryDocumentSnapshot } from "firebase-admin/firestore";

import {
  conversationSchema,
  getOtherParticipantId,
  type ConversationRef,
} from "@domain/chat/conversation";
import { getMemberPath } from "@domain/common/paths";

import { iteratePages, parseDocument } from "../core/documents";
import type { Server } from "../core/server";

/**
 * Deletes the conversations between the deleted member `uid` and other deleted members, which
 * nobody can read. `deleteDocument` runs after the messages are gone, so an interrupted run resumes.
 */
export async function deleteOrphanedConversations(
  { db }: Server,
  collection: ConversationRef["collection"],
  uid: string,
  deleteDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const query = db.collection(collection).where("participantIds", "array-contains", uid);
  for await (const page of iteratePages(query)) {
    for (const snapshot of page) {
      const otherId = getOtherParticipantId(parseDocument(snapshot, conversationSchema), uid);
      const other = await db.doc(getMemberPath(otherId)).get();
      if (other.get("status") !== "deleted") continue;
      await db.recursiveDelete(snapshot.ref.collection("messages"));
      await deleteDocument(snapshot);
    }
  }
}
