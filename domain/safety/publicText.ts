import { createTextSchema, type TextSchemaOptions } from "../common/text";

/** A schema for text that every member can read. */
export function createPublicTextSchema(options: TextSchemaOptions) {
  return createTextSchema(options);
}
