import { Platform } from "react-native";

import { createCrashReporter } from "@platform/crashReporter";
import { uncaughtErrors } from "@platform/uncaughtErrors";

import { waitForRequest } from "./nativeNetworking";

describe("crashReporter", () => {
  const report = { message: "TypeError", stack: "at render", isFatal: true };

  async function sendReport(idToken) {
    const connection = { functionsUrl: "https://functions.test", getIdToken: async () => idToken };
    createCrashReporter(connection).report(report);
    const request = await waitForRequest();
    request.respond(200, { result: null });
    return request;
  }

  test("posts a callable request with the platform and app version", async () => {
    const request = await sendReport("id-token");

    expect(request.url).toBe("https://functions.test/reportCrash");
    expect(JSON.parse(request.body)).toEqual({
      data: { ...report, platform: Platform.OS, appVersion: "1.2.3" },
    });
  });

  test("sends a visitor's report without authorization", async () => {
    expect((await sendReport(null)).headers).toEqual({ "content-type": "application/json" });
  });
});

describe("uncaughtErrors", () => {
  const error = new Error("Uncaught");
  const defaultHandler = jest.fn();
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    jest.useFakeTimers().clearAllMocks();
    ErrorUtils.setGlobalHandler(defaultHandler);
    unsubscribe = uncaughtErrors.subscribe(listener);
  });

  test("reports a fatal error before the default handler ends the app", () => {
    ErrorUtils.getGlobalHandler()(error, true);
    expect(listener).toHaveBeenCalledWith(error, true);
    expect(defaultHandler).not.toHaveBeenCalled();

    jest.runAllTimers();
    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  test("reports a rejection that Hermes finds unhandled", () => {
    const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
    onUnhandled(1, error);

    expect(listener).toHaveBeenCalledWith(error, false);
  });

  test("restores the default handler on unsubscribe", () => {
    unsubscribe();

    expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
  });
});
