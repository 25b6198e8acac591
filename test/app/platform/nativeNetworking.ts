// Runs React Native's own XMLHttpRequest on a mock of the native networking module.
import { waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import RCTNetworking from "react-native/Libraries/Network/RCTNetworking";
import XMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  __esModule: true,
  default: { sendRequest: jest.fn(), abortRequest: jest.fn(), addListener: jest.fn() },
}));

const REQUEST_ID = 1;

beforeEach(() => {
  Object.assign(globalThis, { XMLHttpRequest });
  RCTNetworking.sendRequest.mockReset().mockImplementation((...args) => args[8](REQUEST_ID));
  RCTNetworking.addListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
});

function emitEvent(name, ...values) {
  DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);
}

export function getRequestCount() {
  return RCTNetworking.sendRequest.mock.calls.length;
}

export async function waitForRequest() {
  await waitFor(() => expect(getRequestCount()).toBe(1));
  const [method, , url, headers, body] = RCTNetworking.sendRequest.mock.lastCall;
  return {
    method,
    url,
    headers,
    body,
    reportProgress: (loaded, total) => emitEvent("didSendNetworkData", loaded, total),
    dropConnection: () => emitEvent("didCompleteNetworkResponse", "Network unreachable", false),
    respond(status, responseBody) {
      const text = typeof responseBody === "string" ? responseBody : JSON.stringify(responseBody);
      emitEvent("didReceiveNetworkResponse", status, {}, url);
      emitEvent("didReceiveNetworkData", text);
      emitEvent("didCompleteNetworkResponse", "", false);
    },
  };
}
