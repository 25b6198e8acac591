import { GrpcStatus, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { runTransaction } from "@functions/core/transaction";

import { createTestServer } from "../../support/server";

const server = createTestServer();
afterAll(() => server.close());

function createFailingCallback(message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return jest.fn().mockRejectedValueOnce(error).mockResolvedValue("result");
}

test("a transaction that a lock conflict closed is run again", async () => {
  const callback = createFailingCallback("Transaction is invalid or closed.");
  await expect(runTransaction(server, callback)).resolves.toBe("result");
});

test("another invalid argument is not retried", async () => {
  const callback = createFailingCallback("Transaction too big.");
  await expect(runTransaction(server, callback)).rejects.toThrow("Transaction too big.");
});

describe("reads", () => {
  const itemSchema = z.object({ id: z.string() });
  const getAllSpy = jest.spyOn(Transaction.prototype, "getAll");

  beforeAll(() => Promise.all(["a", "b"].map((id) => server.db.doc(`items/${id}`).set({}))));
  beforeEach(() => getAllSpy.mockClear());

  test("that run concurrently share one request", async () => {
    const items = await runTransaction(server, ({ transaction }) =>
      Promise.all(["b", "missing", "a"].map((id) => transaction.get(`items/${id}`, itemSchema))),
    );

    expect(items).toEqual([{ id: "b" }, null, { id: "a" }]);
    expect(getAllSpy).toHaveBeenCalledTimes(1);
  });

  test("of one document share one request", async () => {
    await runTransaction(server, async ({ transaction }) => {
      await transaction.get("items/a", itemSchema);
      await transaction.get("items/a", itemSchema);
    });

    expect(getAllSpy).toHaveBeenCalledTimes(1);
  });

  test("that outlive a rejected callback begin no new transaction", async () => {
    let lateRead;
    const result = runTransaction(server, async ({ transaction }) => {
      lateRead = transaction.get("items/a", itemSchema);
      throw new Error("Rejected.");
    });

    await expect(result).rejects.toThrow("Rejected.");
    await expect(lateRead).rejects.toThrow("has settled");
    expect(getAllSpy).not.toHaveBeenCalled();
  });
});
