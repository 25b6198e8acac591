import { QueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { Connectivity } from "@/services/core/connectivity";
import { openSession } from "@/services/core/session";

import { createKeyValueStore } from "../../support/memoryStorage";

const observers = new Set();
const query = {
  key: "tools",
  cache: { schema: z.array(z.string()) },
  subscribe(_db, observer) {
    observers.add(observer);
    return () => observers.delete(observer);
  },
};

let probeServer, services, queryClient, session, liveQueries;

async function startSession(uid = "ana") {
  session?.close();
  session = await openSession(services, queryClient, uid);
  ({ liveQueries } = session);
}

beforeEach(async () => {
  jest.useFakeTimers();
  probeServer = jest.fn(async () => {});
  queryClient = new QueryClient();
  services = {
    firebase: {},
    keyValueStore: createKeyValueStore(),
    connectivity: new Connectivity({ probeServer, onReconnect: async () => {} }),
    reportError: jest.fn(),
  };
  await startSession();
});
afterEach(() => services.connectivity.stop());

function emitData(data, { isFromServer = true } = {}) {
  for (const observer of observers) observer.onData(data, isFromServer);
}

function emitError(code = "internal") {
  const [observer] = observers;
  return observer.onError(Object.assign(new Error("The listener failed."), { code }));
}

test("the empty snapshot of an offline start replaces neither the screen nor the cache", async () => {
  liveQueries.retain(query);
  emitData(["Drill"]);
  await startSession();

  liveQueries.retain(query);
  emitData([], { isFromServer: false });

  expect(liveQueries.getState(query)).toMatchObject({ data: ["Drill"], isSynced: false });
  expect(session.offlineCache.read(query)).toEqual(["Drill"]);
});

test("an offline snapshot after a server snapshot is not stored", () => {
  liveQueries.retain(query);
  emitData(["Drill"]);
  emitData([], { isFromServer: false });
  expect(session.offlineCache.read(query)).toEqual(["Drill"]);
});

test("an empty server snapshot replaces the cache", () => {
  liveQueries.retain(query);
  emitData(["Drill"]);
  emitData([]);
  expect(session.offlineCache.read(query)).toEqual([]);
});

test("screens share one listener until the last one releases it", () => {
  const releaseFirst = liveQueries.retain(query);
  const releaseSecond = liveQueries.retain(query);
  releaseFirst();
  expect(observers.size).toBe(1);
  releaseSecond();
  expect(observers.size).toBe(0);
});

test("a restarted listener is released too", () => {
  const release = liveQueries.retain(query);
  liveQueries.restart(query.key);
  release();
  expect(observers.size).toBe(0);
});

test("closing the session releases its listeners", () => {
  liveQueries.retain(query);
  session.close();
  expect(observers.size).toBe(0);
});

test("the next member sees no data of the previous one", async () => {
  liveQueries.retain(query);
  emitData(["Drill"]);
  await startSession("ben");
  expect(liveQueries.getState(query).data).toBeUndefined();
});

test("a listener that hears nothing from an unreachable server ends as offline", async () => {
  probeServer.mockRejectedValue(new Error("Network request failed"));
  liveQueries.retain(query);
  await jest.advanceTimersByTimeAsync(5000);
  expect(services.connectivity.isOnline).toBe(false);
});

test("a listener that failed offline restarts on reconnection", async () => {
  probeServer.mockRejectedValueOnce(new Error("Network request failed"));
  liveQueries.retain(query);
  await emitError();
  expect(liveQueries.getState(query).hasFailed).toBe(true);

  await services.connectivity.check();

  expect(liveQueries.getState(query).hasFailed).toBe(false);
});

test("a listener's failure while online is reported", async () => {
  liveQueries.retain(query);
  await emitError();
  await jest.advanceTimersByTimeAsync(2000);
  expect(services.reportError).toHaveBeenCalledTimes(1);
});

test("a denial just before the listener's release is not reported", async () => {
  const release = liveQueries.retain(query);
  await emitError("permission-denied");
  release();
  await jest.advanceTimersByTimeAsync(2000);
  expect(services.reportError).not.toHaveBeenCalled();
});

test("a request lost in an outage that the probe missed is retried, not reported", async () => {
  liveQueries.retain(query);
  await emitError("unavailable");

  await jest.advanceTimersByTimeAsync(2000);

  expect(liveQueries.getState(query).hasFailed).toBe(false);
  expect(services.reportError).not.toHaveBeenCalled();
});

test("the failure of a released listener does not mark its successor", async () => {
  const release = liveQueries.retain(query);
  const pendingFailure = emitError();
  release();
  liveQueries.retain(query);
  await pendingFailure;
  expect(liveQueries.getState(query).hasFailed).toBe(false);
});

test("a released query keeps its data, and is no longer synced", () => {
  const release = liveQueries.retain(query);
  emitData(["Drill"]);
  release();
  expect(liveQueries.getState(query)).toMatchObject({ data: ["Drill"], isSynced: false });
});
