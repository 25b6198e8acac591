import { z } from "zod";

import { LIMITS } from "../limits";

/** An APNs device token on iOS, and an FCM registration token on Android. */
export const pushTokenSchema = z.object({
  platform: z.enum(["ios", "android"]),
  token: z
    .string()
    .max(LIMITS.pushTokenMaxLength)
    .regex(/^[\x21-\x7E]+$/, "This phone couldn't be set up for notifications."),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
