import { z } from "zod";

export interface Settings {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** The base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: string;
  /** Where an invited neighbor gets the app. */
  installUrl: string;
  supportEmail: string;
}

const requiredTextSchema = z.string().trim().min(1);
const httpsUrlSchema = z.url({ protocol: /^https$/ });

export const publicVariablesSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredTextSchema,
  EXPO_PUBLIC_FUNCTIONS_URL: httpsUrlSchema,
  EXPO_PUBLIC_INSTALL_URL: httpsUrlSchema,
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
});

/** Parses environment `variables`, and throws an error that names each missing or invalid one. */
export function parseVariables<Output>(schema: z.ZodType<Output>, variables: unknown): Output {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join("."));
  throw new Error(`Missing or invalid settings: ${names.join(", ")}. See .env.example.`);
}

export function readSettings(): Settings {
  // Expo inlines a variable only where the code spells out `process.env.EXPO_PUBLIC_NAME`.
  const variables = parseVariables(publicVariablesSchema, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY as unknown,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID as unknown,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID as unknown,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL as unknown,
    EXPO_PUBLIC_INSTALL_URL: process.env.EXPO_PUBLIC_INSTALL_URL as unknown,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL as unknown,
  });
  return {
    firebase: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsUrl: variables.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ""),
    installUrl: variables.EXPO_PUBLIC_INSTALL_URL,
    supportEmail: variables.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
