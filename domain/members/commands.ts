import { z } from "zod";

import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { geoPointSchema } from "../common/geo";
import { createTextSchema } from "../common/text";
import { LIMITS } from "../limits";
import { createPublicTextSchema } from "../safety/publicText";
import { zipAreaSchema } from "./home";
import { FORMER_MEMBER_NAME } from "./member";

const displayNameSchema = createPublicTextSchema({
  maxLength: LIMITS.displayNameMaxLength,
  requiredMessage: "Enter your name.",
}).refine(
  (name) => name.toLowerCase() !== FORMER_MEMBER_NAME.toLowerCase(),
  "That name is reserved. Choose another.",
);

const homeAddressSchema = createTextSchema({
  maxLength: LIMITS.homeAddressMaxLength,
  requiredMessage: "Enter your home address.",
});

const homeInputSchema = z.object({
  homeAddress: homeAddressSchema,
  /** The private home pin. Without one, the center of the zip code stands in. */
  home: geoPointSchema.nullish(),
});

export const memberCommands = {
  locateAddress: {
    access: "public",
    input: z.object({ homeAddress: homeAddressSchema }),
    result: zipAreaSchema,
  },
  createProfile: {
    access: "signedIn",
    input: homeInputSchema.extend({
      displayName: displayNameSchema,
      /** Not validated: a wrong code must never prevent a sign-up. */
      inviteCode: z.string().nullish(),
    }),
    result: z.object({ zip: z.string(), inviterName: z.string().nullish() }),
  },
  updateDisplayName: {
    input: z.object({ displayName: displayNameSchema }),
    result: emptyResultSchema,
  },
  updateHome: { input: homeInputSchema, result: z.object({ zip: z.string() }) },
  /** Open to suspended members too. */
  deleteAccount: { access: "signedIn", input: z.object({}), result: emptyResultSchema },
} satisfies CommandDefinitions;
