import { differenceWith, isEqual } from "es-toolkit";

import { callEmulator } from "../../dev/runtime/callEmulator";
import { TEST_PORTS } from "../../dev/runtime/environment";
import indexConfig from "../../firestore.indexes.json";

const DECLARED_INDEXES = [
  ...indexConfig.indexes,
  ...indexConfig.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  ),
];

/** The composite and collection group indexes that the queries of `projectId` have needed so far. */
async function listUsedIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const urlPath = `emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const { reports = [] } = JSON.parse(await callEmulator(TEST_PORTS.firestore, "GET", urlPath));
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split("/").at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
  }));
}

/** The emulator runs every query, but Firestore rejects one whose index is not declared. */
export async function assertIndexesDeclared(projectId) {
  const missingIndexes = differenceWith(
    await listUsedIndexes(projectId),
    DECLARED_INDEXES,
    isEqual,
  );
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks: ${JSON.stringify(missingIndexes, null, 2)}`);
  }
}
