import { redactPersonalData } from "@domain/common/redaction";

test.each([
  ["an email", "No user maya.o+x@mail.example.com.", "No user [email]."],
  ["an ID token", "Bearer eyJhbGc.eyJzdWI.c2ln failed", "Bearer [token] failed"],
  ["a photo URL", "GET https://example.com/media/abc.jpg failed", "GET [url] failed"],
  ["quoted text", 'Unexpected value "12 Alder St"', "Unexpected value [text]"],
  ["coordinates", "No cell at 45.48412,-122.63655", "No cell at [number],[number]"],
  ["a document id", "Missing users/x8YkQ2mVb3NpL0aTz5Rw", "Missing users/[id]"],
])("redactPersonalData removes %s", (_description, text, expectedText) => {
  expect(redactPersonalData(text)).toBe(expectedText);
});

test("redactPersonalData keeps a stack frame's function and position", () => {
  const frame = "at ToolCard (address at index.android.bundle:1:482113)";
  expect(redactPersonalData(frame)).toBe(frame);
});
