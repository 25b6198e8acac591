import { z } from "zod";

export interface CommandDefinition {
  input: z.ZodType;
  /** Travels as JSON, so it holds no `Date`. */
  result: z.ZodType;
  /** Who may call the command. The default is an active member. */
  access?: "public" | "signedIn";
}

export type CommandDefinitions = Record<string, CommandDefinition>;

export const emptyResultSchema = z.object({});
