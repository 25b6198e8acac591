import { LIMITS } from "@domain/limits";
import { EMPTY_TOOL_DRAFT, toolFormSchema } from "@domain/tools/form";

const VALID_DRAFT = { ...EMPTY_TOOL_DRAFT, name: "Drill", category: "power" };

test.each([
  ["", []],
  [" Battery ,, charger; case, ", ["Battery", "charger", "case"]],
  ["Battery, BATTERY", ["Battery"]],
])("the parts text %j is parsed to %j", (parts, expectedParts) => {
  expect(toolFormSchema.parse({ ...VALID_DRAFT, parts }).parts).toEqual(expectedParts);
});

test("an overlong part is reported on the parts field", () => {
  const parts = `Case, ${"x".repeat(LIMITS.toolPartMaxLength + 1)}`;

  const { error } = toolFormSchema.safeParse({ ...VALID_DRAFT, parts });

  expect(error.issues).toMatchObject([{ path: ["parts"] }]);
});

test("an unmoved pin is left to the server", () => {
  expect(toolFormSchema.parse(VALID_DRAFT).pickup).toBeUndefined();
});
