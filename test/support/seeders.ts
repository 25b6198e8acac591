import { memoize } from "es-toolkit";

import { readDocumentVersions } from "./documentVersions";
import { createLoan } from "./loans";
import { createTestServer } from "./server";

/**
 * Returns a cheaper equivalent of `arrange(server, options)`. It runs `arrange` once per `options`,
 * on an empty server, and then copies that server's documents and clock, but not its Auth users.
 */
export function createSeeder(arrange) {
  const recordArrangement = memoize(
    async (options) => {
      const server = createTestServer();
      const result = await arrange(server, options);
      const paths = Object.keys(await readDocumentVersions(server));
      const snapshots = await server.db.getAll(...paths.map((path) => server.db.doc(path)));
      await server.close();
      return { result, snapshots, now: server.getNow() };
    },
    { getCacheKey: JSON.stringify },
  );

  return async (server, options = {}) => {
    const { result, snapshots, now } = await recordArrangement(options);
    const batch = server.db.batch();
    for (const snapshot of snapshots)
      batch.create(server.db.doc(snapshot.ref.path), snapshot.data());
    await batch.commit();
    server.setNow(now);
    return result;
  };
}

export const seedLoan = createSeeder(createLoan);
