import { noop } from "es-toolkit";

import { Connectivity } from "@/services/core/connectivity";
import { NetworkError } from "@/utils/networkError";

const createStalledRequest = () => new Promise(noop);

let probeServer, onReconnect, connectivity;

beforeEach(() => {
  jest.useFakeTimers();
  probeServer = jest.fn(async () => {});
  onReconnect = jest.fn(async () => {});
  connectivity = new Connectivity({ probeServer, onReconnect });
});
afterEach(() => connectivity.stop());

function failNextProbe() {
  probeServer.mockRejectedValueOnce(new Error("Network request failed"));
  return connectivity.check();
}

test("concurrent checks share one probe", async () => {
  await Promise.all([connectivity.check(), connectivity.check()]);
  expect(probeServer).toHaveBeenCalledTimes(1);
});

test("a failed probe turns the state to offline", async () => {
  await failNextProbe();
  expect(connectivity.isOnline).toBe(false);
});

test("a probe without a response counts as offline", async () => {
  probeServer.mockImplementation(createStalledRequest);
  void connectivity.check();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(connectivity.isOnline).toBe(false);
});

test("probes repeat while offline and end once online", async () => {
  await failNextProbe();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(connectivity.isOnline).toBe(true);
  expect(probeServer).toHaveBeenCalledTimes(2);
});

test("onReconnect runs only after being offline", async () => {
  await connectivity.check();
  await failNextProbe();
  await connectivity.check();
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test("a failed onReconnect does not leave the state offline for good", async () => {
  onReconnect.mockRejectedValueOnce(new Error("enableNetwork failed"));
  await failNextProbe();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(connectivity.isOnline).toBe(true);
});

describe("awaitResponse", () => {
  it("rejects with a NetworkError when the connection hangs", async () => {
    probeServer.mockImplementation(createStalledRequest);
    const outcome = connectivity.awaitResponse(createStalledRequest()).catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toBeInstanceOf(NetworkError);
  });

  it("waits for a slow request while the server is reachable", async () => {
    const request = new Promise((resolve) => setTimeout(resolve, 60_000, "result"));
    const outcome = connectivity.awaitResponse(request);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await outcome).toBe("result");
  });

  it("sends no probe for a prompt response", async () => {
    await connectivity.awaitResponse(Promise.resolve());
    await jest.advanceTimersByTimeAsync(60_000);
    expect(probeServer).not.toHaveBeenCalled();
  });
});
