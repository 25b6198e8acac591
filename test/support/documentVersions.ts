/**
 * Resolves to the update time of every document in the project of `server`, by path. It uses the
 * REST API, since firebase-admin cannot query all collections at once.
 */
export async function readDocumentVersions({ projectId }) {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const structuredQuery = {
    from: [{ allDescendants: true }],
    select: { fields: [{ fieldPath: "__name__" }] },
  };
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`,
    {
      method: "POST",
      // The emulator's documented administrator token.
      headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
      body: JSON.stringify({ structuredQuery }),
    },
  );
  if (!response.ok) throw new Error(`runQuery failed: ${await response.text()}`);
  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  return Object.fromEntries(
    documents.map(({ name, updateTime }) => [name.slice(root.length + 1), updateTime]),
  );
}
