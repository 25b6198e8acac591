import { defineSecret, defineString, select } from "firebase-functions/params";

/** The Firebase CLI asks for each missing value by name when it deploys. */
export const SETTINGS = {
  functionsUrl: defineString("FUNCTIONS_URL", {
    description: "The base URL of these functions. Stored photo URLs start with it.",
  }),
  mailFrom: defineString("MAIL_FROM"),
  apnsTeamId: defineString("APNS_TEAM_ID"),
  apnsKeyId: defineString("APNS_KEY_ID"),
  apnsBundleId: defineString("APNS_BUNDLE_ID", { default: "com.overfence.app" }),
  apnsEnvironment: defineString("APNS_ENVIRONMENT", {
    default: "production",
    input: select(["production", "development"]),
  }),
};

export const SECRETS = {
  smtpUrl: defineSecret("SMTP_URL"),
  apnsSigningKey: defineSecret("APNS_SIGNING_KEY"),
};
