import { LIMITS } from "@domain/limits";

const SENTENCE = "Heavy-duty wide-mouth commercial woodworking machine with many attachments. ";

export function createLongText(length) {
  return `${"".padEnd(length - 1, SENTENCE)}.`;
}

/** A text without a line-break opportunity. */
export function createUnbrokenText(length, prefix = "") {
  return prefix.padEnd(length, "Wolfeschlegelsteinhausenbergerdorff");
}

export const LONG_NAME = "Maximiliana Wolkenstein-Montgomery Ward".padEnd(
  LIMITS.displayNameMaxLength,
  "e",
);
export const UNBROKEN_NAME = createUnbrokenText(LIMITS.displayNameMaxLength);
export const LONG_TOOL_NAME = createLongText(LIMITS.toolNameMaxLength);
export const UNBROKEN_TOOL_NAME = createUnbrokenText(LIMITS.toolNameMaxLength);
