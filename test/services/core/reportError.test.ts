import { inMemoryPersistence } from "firebase/auth";

import { createServices } from "@/services/core/services";
import { NetworkError } from "@/utils/networkError";
import { DomainError } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";

import { createEmulatorClient } from "../../../dev/firebaseClient";
import { TEST_ADDRESS } from "../../../dev/runtime/environment";

const crashReporter = { report: jest.fn() };
const { reportError } = createServices({
  firebase: createEmulatorClient(TEST_ADDRESS, inMemoryPersistence),
  adapters: { crashReporter },
});

beforeEach(() => crashReporter.report.mockClear());

test.each([
  ["ana@example.com", "ana@"],
  ['"12 Alder St"', "Alder"],
  ["45.48412, -122.63651", "48412"],
  ["users/Zx81mQp0aLk29sDf7HgT4bVc6NwE/notices", "Zx81"],
  ["https://example.com/media?id=5f3a9c", "5f3a9c"],
])("a crash report omits %s", (personalText, fragment) => {
  reportError(new Error(`Cannot read ${personalText} here`));

  const [report] = crashReporter.report.mock.lastCall;
  expect(report.stack).toContain("Cannot read");
  expect(JSON.stringify(report)).not.toContain(fragment);
});

test("a long error is cut to the length that the server accepts", () => {
  reportError(new Error("word ".repeat(5000)));

  const [{ message, stack }] = crashReporter.report.mock.lastCall;
  expect(Math.max(message.length, stack.length)).toBe(LIMITS.crashTextMaxLength);
});

test.each([new NetworkError(), new DomainError("not-found", "This tool is no longer listed.")])(
  "an expected $name is not reported",
  (error) => {
    reportError(error);
    expect(crashReporter.report).not.toHaveBeenCalled();
  },
);
