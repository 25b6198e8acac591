import { chunk, forEachAsync } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { z } from "zod";

import { findSavedSearch, getSavedSearchesPath, savedSearchSchema } from "@domain/alerts/saved";
import { DomainError } from "@domain/common/errors";
import { geoPointSchema, getDistanceKm } from "@domain/common/geo";
import { LIMITS } from "@domain/limits";
import { getHomePoint, type Account } from "@domain/members/account";
import { getBoundingBox } from "@domain/search/boxes";
import { getPrefixKeys } from "@domain/search/keys";
import { getLongestTermKeys, matchesSearch } from "@domain/search/query";
import { getPickupPoint, type Tool } from "@domain/tools/tool";

import { iteratePages, parseDocument } from "../core/documents";
import type { CommandHandler } from "../core/handlers";
import type { Job } from "../core/jobs";
import { MAX_TRANSACTION_CONCURRENCY } from "../core/processDocuments";
import type { Server } from "../core/server";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { readAccount } from "../members/readAccount";
import { createAlert, readListedTool } from "./createAlert";

/** Each key repeats the query's filters and sort orders, of which Firestore allows 100. */
const KEYS_PER_QUERY = 9;
export const CANDIDATE_PAGE_SIZE = 100;

const storedSearchSchema = savedSearchSchema.extend({
  memberId: z.string(),
  center: geoPointSchema,
});
type StoredSearch = z.infer<typeof storedSearchSchema>;

export function getSearchAreaFields(account: Account, radiusKm: number) {
  const center = getHomePoint(account);
  return { center, radiusKm, ...getBoundingBox(center, radiusKm) };
}

export function readSavedSearches({ db, transaction }: TransactionContext, uid: string) {
  const query = db.collection(getSavedSearchesPath(uid));
  return transaction.list(query, savedSearchSchema, LIMITS.savedSearchMaxCount);
}

export const addSavedSearch: CommandHandler<"addSavedSearch"> = async (context, input) => {
  const { db, transaction, member, now } = context;
  const [account, searches] = await Promise.all([
    readAccount(context, member.id),
    readSavedSearches(context, member.id),
  ]);
  const existingSearch = findSavedSearch(searches, input.text);
  if (!existingSearch && searches.length >= LIMITS.savedSearchMaxCount) {
    const message = `You can save up to ${LIMITS.savedSearchMaxCount} searches. Remove one in your Garage first.`;
    throw new DomainError("resource-exhausted", message);
  }

  const path = getSavedSearchesPath(member.id);
  transaction.set(`${path}/${existingSearch?.id ?? db.collection(path).doc().id}`, {
    memberId: member.id,
    text: input.text,
    keys: getLongestTermKeys(input.text),
    ...getSearchAreaFields(account, input.radiusKm),
    createdAt: now,
  });
  return {};
};

/** The searches that have one of `keys`, and whose box holds the pickup point of `tool`. */
function createCandidatesQuery({ db }: Server, tool: Tool, keys: string[]): Query {
  return db
    .collectionGroup("savedSearches")
    .where("keys", "array-contains-any", keys)
    .where("east", ">=", tool.pickupLng)
    .where("north", ">=", tool.pickupLat)
    .where("south", "<=", tool.pickupLat)
    .where("west", "<=", tool.pickupLng);
}

function isMatchingSearch({ memberId, text, center, radiusKm }: StoredSearch, tool: Tool): boolean {
  return (
    memberId !== tool.ownerId &&
    getDistanceKm(center, getPickupPoint(tool)) <= radiusKm &&
    matchesSearch(text, tool.name)
  );
}

async function findMatchingSearchPaths(server: Server, tool: Tool): Promise<string[]> {
  const paths = new Set<string>();
  await forEachAsync(chunk(getPrefixKeys(tool.name), KEYS_PER_QUERY), async (keys) => {
    const query = createCandidatesQuery(server, tool, keys);
    for await (const page of iteratePages(query, CANDIDATE_PAGE_SIZE)) {
      for (const snapshot of page) {
        const search = parseDocument(snapshot, storedSearchSchema);
        if (isMatchingSearch(search, tool)) paths.add(snapshot.ref.path);
      }
    }
  });
  return [...paths];
}

/** Alerts the owner of the saved search at `path` to `tool`, and deletes the search. */
function fulfillSearch(server: Server, path: string, tool: Tool): Promise<void> {
  return runTransaction(server, async (context) => {
    const search = await context.transaction.get(path, storedSearchSchema);
    if (!search) return;
    const isCreated = await createAlert(context, search.memberId, tool, {
      title: `New match for “${search.text}”`,
      body: `${tool.ownerName} listed ${tool.name} near you.`,
    });
    if (isCreated) context.transaction.delete(path);
  });
}

/** Notifies the members whose saved search a newly listed, renamed or moved tool matches. */
export const listingAlertsJob: Job<{ toolId: string }> = {
  type: "listingAlerts",
  payloadSchema: z.object({ toolId: z.string() }),
  async run(server, { toolId }) {
    const tool = await readListedTool(server, toolId);
    if (!tool) return;
    const paths = await findMatchingSearchPaths(server, tool);
    await forEachAsync(paths, (path) => fulfillSearch(server, path, tool), {
      concurrency: MAX_TRANSACTION_CONCURRENCY,
    });
  },
};
