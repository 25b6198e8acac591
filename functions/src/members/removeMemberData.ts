import { FirebaseAuthError, type Auth } from "firebase-admin/auth";
import { z } from "zod";

import { getMemberPath } from "@domain/common/paths";

import { removeChatMemberData } from "../chat/memberLifecycle";
import type { Job } from "../core/jobs";
import { removeLoanMemberData } from "../loans/memberLifecycle";
import { deleteMemberPhotos } from "../media/deletePhotos";
import { deletePushTokens } from "../notices/pushTokens";
import { removeSosMemberData } from "../sos/memberLifecycle";
import { removeToolMemberData } from "../tools/memberLifecycle";
import { syncMemberCopiesJob } from "./syncMemberCopies";

async function deleteAuthUserIfExists(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    const isMissing = error instanceof FirebaseAuthError && error.code === "auth/user-not-found";
    if (!isMissing) throw error;
  }
}

/** Removes everything of a deleted member but the tombstone and other members' history. */
export const removeMemberDataJob: Job<{ uid: string }> = {
  type: "removeMemberData",
  payloadSchema: z.object({ uid: z.string() }),
  async run(server, { uid }) {
    const { auth, db } = server;
    await deleteAuthUserIfExists(auth, uid);
    await deletePushTokens(server, uid);
    await removeSosMemberData(server, uid);

    // Loans reference tools and tools reference photos, so the order matters.
    await removeLoanMemberData(server, uid);
    await removeToolMemberData(server, uid);
    await deleteMemberPhotos(server, uid);

    await removeChatMemberData(server, uid);
    await syncMemberCopiesJob.run(server, { uid });
    for (const collection of await db.doc(getMemberPath(uid)).listCollections()) {
      await db.recursiveDelete(collection);
    }
  },
};
