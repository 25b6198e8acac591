import { addNetworkStateListener } from "expo-network";
import { Linking } from "react-native";

import { network } from "@platform/network";
import { systemSettings } from "@platform/systemSettings";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

test("network reports each change of connection", () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  emitState({ isConnected: false });
  emitState({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("network removes its native listener on unsubscribe", () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = network.subscribe(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

test("systemSettings opens the app's settings page", async () => {
  await systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalled();
});
