import path from "node:path";

import { setGlobalOptions } from "firebase-functions/options";

import { getMediaUrl } from "@domain/photos/urls";

import { createDevicePushSender } from "./adapters/devicePushSender";
import { createSmtpMailSender } from "./adapters/smtpMailSender";
import type { AdapterFactory } from "./core/server";
import { createFunctions } from "./createFunctions";
import { createFirestoreFileStore } from "./media/fileStore";
import { SECRETS, SETTINGS } from "./settings";
import { createPhotoClassifier, DEPLOYED_MODEL_FILE_NAME } from "./suggestions/photoClassifier";

setGlobalOptions({ region: "us-central1", secrets: Object.values(SECRETS) });

const createAdapters: AdapterFactory = (db) => ({
  fileStore: createFirestoreFileStore(db),
  mediaUrl: getMediaUrl(SETTINGS.functionsUrl.value()),
  isExternalPhotoAllowed: () => false,
  photoClassifier: createPhotoClassifier(path.join(__dirname, DEPLOYED_MODEL_FILE_NAME)),
  mailSender: createSmtpMailSender({
    url: SECRETS.smtpUrl.value(),
    from: SETTINGS.mailFrom.value(),
  }),
  pushSender: createDevicePushSender({
    teamId: SETTINGS.apnsTeamId.value(),
    keyId: SETTINGS.apnsKeyId.value(),
    signingKey: SECRETS.apnsSigningKey.value(),
    bundleId: SETTINGS.apnsBundleId.value(),
    environment: SETTINGS.apnsEnvironment.value() === "development" ? "development" : "production",
  }),
});

export const {
  api,
  media,
  suggestFromPhoto,
  reportCrash,
  requestResetCode,
  confirmReset,
  onMessageCreated,
  onNoticeCreated,
  onJobCreated,
  onScheduleTick,
} = createFunctions(createAdapters);
