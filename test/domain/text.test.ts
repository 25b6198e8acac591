import fc from "fast-check";

import {
  createTextSchema,
  normalizeMultilineText,
  normalizeSingleLineText,
  truncateText,
} from "@domain/common/text";

describe("normalizeSingleLineText", () => {
  test.each([
    ["collapses whitespace", "  step \t\n ladder ", "step ladder"],
    ["composes accents", "Andre\u0301", "Andr\u00E9"],
    ["removes control characters", "dr\0ill\u001B", "drill"],
    ["removes bidirectional overrides", "\u202Edrill", "drill"],
    ["removes unpaired surrogates", "drill\uD83D", "drill"],
    ["keeps joined emoji", "👩‍🔧", "👩‍🔧"],
    ["empties text that draws nothing", "\u200D\u3164 ", ""],
  ])("%s", (_description, text, expectedText) => {
    expect(normalizeSingleLineText(text)).toBe(expectedText);
  });

  test("is idempotent, since the form and the server both apply it", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => {
        const normalizedText = normalizeSingleLineText(text);
        expect(normalizeSingleLineText(normalizedText)).toBe(normalizedText);
      }),
    );
  });
});

test("normalizeMultilineText keeps line breaks", () => {
  expect(normalizeMultilineText("one\r\ntwo\n")).toBe("one\ntwo");
});

describe("createTextSchema", () => {
  const schema = createTextSchema({ maxLength: 5, requiredMessage: "Enter a name." });

  test("measures the normalized text", () => {
    expect(schema.parse("  drill  ")).toBe("drill");
  });

  test("names the limit", () => {
    expect(() => schema.parse("drills")).toThrow("Keep this to 5 characters or fewer.");
  });

  test("rejects blank text with the required message", () => {
    expect(() => schema.parse("   ")).toThrow("Enter a name.");
  });
});

test("truncateText never splits a surrogate pair", () => {
  expect(truncateText("🔨🔨🔨🔨", 3)).toBe("🔨🔨…");
});
