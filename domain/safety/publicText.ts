import { createTextSchema, type TextSchemaOptions } from "../common/text";
import { findSlur } from "./slurs";

/** A schema for text that every member can read. It rejects slurs, and no other profanity. */
export function createPublicTextSchema(options: TextSchemaOptions) {
  return createTextSchema(options).superRefine((text, context) => {
    const slur = findSlur(text);
    if (slur) context.addIssue(`“${slur}” can be read as a slur. Please use other words.`);
  });
}
