import * as logger from "firebase-functions/logger";

import { reportCrash } from "@functions/crashes/reportCrash";

import { createTestServer } from "../../support/server";

jest.mock("firebase-functions/logger");

const server = createTestServer();
afterAll(() => server.close());

test("a crash is logged without personal data", async () => {
  const caller = { uid: "maya", email: "maya@example.com" };
  const crash = { message: "No user maya@example.com", isFatal: true, platform: "ios" };

  await reportCrash(server, caller, crash);

  expect(logger.write).toHaveBeenCalledWith({
    severity: "ERROR",
    message: "App crash",
    crash: { ...crash, message: "No user [email]" },
  });
});
