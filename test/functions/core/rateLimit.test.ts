import { RATE_LIMITS } from "@domain/limits";
import { consumeRateLimit } from "@functions/core/rateLimit";
import { runTransaction } from "@functions/core/transaction";

import { createTestServer } from "../../support/server";

const server = createTestServer();
afterAll(() => server.close());

function consumeSosLimit(key) {
  return runTransaction(server, (context) => consumeRateLimit(context, "sos", key));
}

/** Uses the whole limit, one use an hour. */
async function fillWindow(key) {
  for (let useCount = 0; useCount < RATE_LIMITS.sos.maxCount; useCount += 1) {
    await consumeSosLimit(key);
    server.advanceTime({ hours: 1 });
  }
}

test("a full window is rejected with the time to wait", async () => {
  await fillWindow("full");
  await expect(consumeSosLimit("full")).rejects.toThrow("Try again in 21 hours.");
});

test("a use is allowed once the oldest one leaves the window", async () => {
  await fillWindow("sliding");
  server.advanceTime({ hours: 21 });
  await expect(consumeSosLimit("sliding")).resolves.toBeUndefined();
});

test("each key has its own window", async () => {
  await fillWindow("first");
  await expect(consumeSosLimit("second")).resolves.toBeUndefined();
});
