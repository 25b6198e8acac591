import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createPushClient } from "@platform/push";

jest.mock("expo-notifications");

const network = { subscribe: jest.fn() };
let push;

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers().clearAllMocks();
  await AsyncStorage.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "token" });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  push = createPushClient(network);
  await flushPromises();
});

describe("permission", () => {
  test.each([
    [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  ])("reads %j as %s", async (response, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await push.getPermission()).toBe(expectedStatus);
  });

  test("reports a denied prompt", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await push.requestPermission()).toBe("denied");
  });

  test("creates the default channel on Android only", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    await push.requestPermission();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.OS === "android" ? ["default"] : []);
  });
});

describe("token", () => {
  test("is the native device token", async () => {
    expect(await push.getToken()).toEqual({ platform: Platform.OS, token: "token" });
  });

  test("is null without permission", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await push.getToken()).toBeNull();
  });

  test("is null when the push service never responds", async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
    const token = push.getToken();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await token).toBeNull();
  });

  test("reports a change once, however often the native event repeats it", () => {
    const listener = jest.fn();
    push.subscribeToTokenChanges(listener);
    const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
    for (const data of ["first", "first", "second"]) emitToken({ data });

    expect(listener.mock.calls.map(([{ token }]) => token)).toEqual(["first", "second"]);
  });
});

describe("unregister without a connection", () => {
  beforeEach(async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error("Offline"));
    await push.unregister();
    await flushPromises();
    Notifications.unregisterForNotificationsAsync.mockClear();
  });

  test("dismisses the pushes on display", () => {
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test("deletes the token once when the connection returns", async () => {
    const [emitConnection] = network.subscribe.mock.lastCall;
    emitConnection(true);
    emitConnection(true);
    await flushPromises();

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test("deletes the token after a restart", async () => {
    createPushClient(network);
    await flushPromises();

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test("gives the next member no token until the previous one is deleted", async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error("Offline"));

    expect(await push.getToken()).toBeNull();
    expect(await push.getToken()).not.toBeNull();
  });
});

describe("taps", () => {
  const tap = { link: "loans/1", noticeId: "notice", recipientId: "ada" };

  function createResponse(data = tap) {
    return { notification: { date: 1, request: { identifier: "message", content: { data } } } };
  }

  function emitResponse(response) {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  }

  async function collectTaps() {
    const taps = [];
    push.subscribeToTaps((deliveredTap) => taps.push(deliveredTap));
    await flushPromises();
    return taps;
  }

  test("delivers the data of a tap, without Android's intent extras", async () => {
    const taps = await collectTaps();
    emitResponse(createResponse({ ...tap, "google.message_id": "message" }));

    expect(taps).toEqual([tap]);
  });

  test("ignores a push without the app's data", async () => {
    const taps = await collectTaps();
    emitResponse(createResponse(null));

    expect(taps).toEqual([]);
  });

  describe("on a cold start", () => {
    beforeEach(() => Notifications.getLastNotificationResponse.mockReturnValue(createResponse()));

    test("delivers the tap once when it also arrives as an event", async () => {
      const taps = await collectTaps();
      emitResponse(createResponse());

      expect(taps).toEqual([tap]);
    });

    test("keeps the tap for the next subscriber when the first leaves at once", async () => {
      const unsubscribe = push.subscribeToTaps(jest.fn());
      unsubscribe();

      expect(await collectTaps()).toEqual([tap]);
    });

    test("does not repeat the tap when the system replays the launch intent", async () => {
      await collectTaps();
      push = createPushClient(network);

      expect(await collectTaps()).toEqual([]);
    });
  });
});
