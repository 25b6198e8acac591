import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { deliverMessage } from "./chat/deliverMessage";
import { createCallable } from "./core/callable";
import { createServer, type AdapterFactory } from "./core/server";
import { reportCrash } from "./crashes/reportCrash";
import { runCommand } from "./dispatch/runCommand";
import { runJob } from "./dispatch/runJobs";
import { runScheduledTasks } from "./dispatch/runScheduledTasks";
import { createMediaFunction } from "./media/createMediaFunction";
import { pushNotice } from "./notices/pushNotice";
import { confirmReset } from "./passwordReset/confirmReset";
import { requestResetCode } from "./passwordReset/requestResetCode";
import { suggestFromPhoto } from "./suggestions/suggestFromPhoto";

const BACKGROUND_TIMEOUT_SECONDS = 540;

/** Builds every Cloud Function. Adapters are created on first use, when secrets are readable. */
export function createFunctions(createAdapters: AdapterFactory) {
  const app = initializeApp();
  const getServer = once(() => createServer(app, createAdapters));

  return {
    api: createCallable(getServer, runCommand, { memory: "512MiB" }),
    media: createMediaFunction(getServer),
    suggestFromPhoto: createCallable(getServer, suggestFromPhoto, {
      memory: "512MiB",
      concurrency: 4,
    }),
    reportCrash: createCallable(getServer, reportCrash),
    requestResetCode: createCallable(getServer, requestResetCode),
    confirmReset: createCallable(getServer, confirmReset),
    onMessageCreated: onDocumentCreated(
      { document: "{collection}/{conversationId}/messages/{messageId}", retry: true },
      (event) => deliverMessage(getServer(), event.params),
    ),
    onNoticeCreated: onDocumentCreated(
      { document: "users/{uid}/notices/{noticeId}", retry: true },
      (event) => pushNotice(getServer(), event.params),
    ),
    onJobCreated: onDocumentCreated(
      { document: "jobs/{jobId}", timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
      (event) => runJob(getServer(), event.params.jobId),
    ),
    onScheduleTick: onSchedule(
      { schedule: "every 15 minutes", timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
      () => runScheduledTasks(getServer()),
    ),
  };
}
