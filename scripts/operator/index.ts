import { initializeApp } from "firebase-admin/app";
import { z } from "zod";

import { getMediaUrl } from "@domain/photos/urls";
import { createServer, type Server } from "@functions/core/server";
import { createFirestoreFileStore } from "@functions/media/fileStore";

import { parseVariables } from "@/lib/settings";

import { parseCommand } from "./commands";

/** The project has no default, so a command never runs against one that was not named. */
const variablesSchema = z.object({ GCLOUD_PROJECT: z.string().min(1), FUNCTIONS_URL: z.url() });

/** The deployed functions push each notice, so this script needs none of their secrets. */
function rejectAdapterCall(): Promise<never> {
  return Promise.reject(new Error("This adapter is unavailable in the operator script."));
}

function createOperatorServer(): Server {
  const { GCLOUD_PROJECT, FUNCTIONS_URL } = parseVariables(variablesSchema, process.env);
  return createServer(initializeApp({ projectId: GCLOUD_PROJECT }), (db) => ({
    fileStore: createFirestoreFileStore(db),
    mediaUrl: getMediaUrl(FUNCTIONS_URL),
    isExternalPhotoAllowed: () => false,
    photoClassifier: { classify: rejectAdapterCall },
    mailSender: { send: rejectAdapterCall },
    pushSender: { send: rejectAdapterCall },
  }));
}

async function main(): Promise<void> {
  const runCommand = parseCommand(process.argv.slice(2));
  console.log(await runCommand(createOperatorServer()));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
