import { getOtherParticipantId } from "@domain/chat/conversation";
import { threadSchema } from "@domain/chat/thread";
import { getMemberPath } from "@domain/common/paths";
import { memberSchema } from "@domain/members/member";

import { iteratePages, parseDocument } from "../core/documents";
import type { Server } from "../core/server";
import { syncNameField } from "../members/nameCopies";

function createMemberThreadsQuery({ db }: Server, uid: string) {
  return db.collection("threads").where("participantIds", "array-contains", uid);
}

export function syncChatMemberCopies(server: Server, uid: string): Promise<void> {
  const query = createMemberThreadsQuery(server, uid);
  return syncNameField(server, uid, query, `participantNames.${uid}`);
}

/** A thread is also the other participant's history, so it is deleted only when both have left. */
export async function removeChatMemberData(server: Server, uid: string): Promise<void> {
  const { db } = server;
  for await (const page of iteratePages(createMemberThreadsQuery(server, uid))) {
    await Promise.all(
      page.map(async (snapshot) => {
        const otherId = getOtherParticipantId(parseDocument(snapshot, threadSchema), uid);
        const other = parseDocument(await db.doc(getMemberPath(otherId)).get(), memberSchema);
        if (other.status !== "deleted") return;
        // The thread goes last, so that an interrupted run finds it again.
        await db.recursiveDelete(snapshot.ref.collection("messages"));
        await snapshot.ref.delete();
      }),
    );
  }
}
