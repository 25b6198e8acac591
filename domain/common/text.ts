import { z } from "zod";

/** Control characters other than whitespace, bidirectional overrides and zero-width spaces. */
const INVISIBLE_CHARACTERS = /[\0-\x08\x0E-\x1F\x7F-\x9F\u200B\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** With the `u` flag, a surrogate range matches unpaired surrogates only. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
/** Joiners and marks are needed inside emoji and some scripts, but draw nothing on their own. */
const BLANK_TEXT = /^(?:[\s\u00AD\u115F\u1160\u2800\u3164]|[\u200C-\u200F]|\uFE0F)*$/;

/** Returns `text` in NFC, trimmed, without invisible characters. Keeps line breaks. */
export function normalizeMultilineText(text: string): string {
  const normalizedText = text
    .replace(LONE_SURROGATES, "")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\r\n?/g, "\n")
    .normalize("NFC")
    .trim();
  return BLANK_TEXT.test(normalizedText) ? "" : normalizedText;
}

/** Like `normalizeMultilineText`, but collapses each run of whitespace to one space. */
export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, " ");
}

export interface TextSchemaOptions {
  maxLength: number;
  /** The error for empty text. Without it, empty text is valid. */
  requiredMessage?: string;
  isMultiline?: boolean;
}

/** A schema for text that a member types: normalizes it, then checks its length. */
export function createTextSchema({ maxLength, requiredMessage, isMultiline }: TextSchemaOptions) {
  return z
    .string(requiredMessage)
    .overwrite(isMultiline ? normalizeMultilineText : normalizeSingleLineText)
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, { error: `Keep this to ${maxLength} characters or fewer.`, abort: true });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Cuts `text` to at most `maxLength` code points, ending with an ellipsis when it was cut. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join("")}…`;
}
