import { getOtherParticipantId } from "@domain/chat/conversation";
import { threadSchema } from "@domain/chat/thread";
import { getMemberPath } from "@domain/common/paths";
import { memberSchema } from "@domain/members/member";

import { iteratePages, parseDocument } from "../core/documents";
import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";

function iterateThreadPages({ db }: Server, uid: string) {
  return iteratePages(db.collection("threads").where("participantIds", "array-contains", uid));
}

export async function syncChatMemberCopies(server: Server, uid: string): Promise<void> {
  for await (const page of iterateThreadPages(server, uid)) {
    // Reading the name in the transaction keeps a slower, earlier job from restoring an old one.
    await runTransaction(server, async ({ transaction }) => {
      const member = await transaction.get(getMemberPath(uid), memberSchema);
      if (!member) return;
      for (const snapshot of page) {
        const { participantNames } = parseDocument(snapshot, threadSchema);
        if (participantNames[uid] === member.displayName) continue;
        transaction.update(snapshot.ref.path, { [`participantNames.${uid}`]: member.displayName });
      }
    });
  }
}

/** A thread is also the other participant's history, so it is deleted only when both have left. */
export async function removeChatMemberData(server: Server, uid: string): Promise<void> {
  const { db } = server;
  for await (const page of iterateThreadPages(server, uid)) {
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
