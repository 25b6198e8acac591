import { GrpcStatus } from "firebase-admin/firestore";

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
