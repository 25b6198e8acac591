import { isEqual } from "es-toolkit";

import { DomainError } from "@domain/common/errors";
import { getDistanceKm, type GeoPoint } from "@domain/common/geo";
import { getMemberPath, getPickupDirectionsPath, getToolPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { getHomePoint, type Account } from "@domain/members/account";
import { getSearchFields } from "@domain/search/keys";
import { getPickupPoint, getStatusFields, type Tool } from "@domain/tools/tool";

import { listingAlertsJob } from "../alerts/savedSearches";
import type { CommandHandler, MemberContext } from "../core/handlers";
import { enqueueJob } from "../core/jobs";
import { consumeRateLimit } from "../core/rateLimit";
import { updateLoanParts, updateLoanPickupDirections } from "../loans/toolLifecycle";
import { updateToolPhotos } from "../media/photoReferences";
import { readAccount } from "../members/readAccount";
import { getLocationFields, getOwnerFields } from "./derivedFields";
import { readOwnTool } from "./readOwnTool";

export const saveTool: CommandHandler<"saveTool"> = async (context, input) => {
  const { db, transaction, member, now } = context;
  const { toolId: storedToolId, pickup, parts, pickupDirections, ...details } = input;
  const [storedTool, account] = await Promise.all([
    storedToolId ? readOwnTool(context, storedToolId) : null,
    readAccount(context, member.id),
    consumeRateLimit(context, "toolSave", member.id),
  ]);
  await updateToolPhotos(context, {
    previousUrls: storedTool?.photoUrls ?? [],
    nextUrls: input.photoUrls,
  });

  const toolId = storedToolId ?? db.collection("tools").doc().id;
  const locationFields = await getChangedLocationFields(context, account, storedTool, pickup);
  const fields = {
    ...details,
    ...getSearchFields(input.name),
    ...locationFields,
    parts: parts ?? storedTool?.parts ?? [],
    updatedAt: now,
  };

  if (storedTool) {
    transaction.update(getToolPath(toolId), fields);
    if (parts && !isEqual(parts, storedTool.parts)) await updateLoanParts(context, toolId, parts);
  } else {
    incrementToolCount(context);
    transaction.create(getToolPath(toolId), {
      ...fields,
      ...getOwnerFields(member),
      ...getStatusFields("available"),
      bookings: [],
      blockedRanges: [],
      createdAt: now,
    });
  }
  if (pickupDirections !== undefined) {
    savePickupDirections(context, toolId, pickupDirections);
    if (storedTool) await updateLoanPickupDirections(context, toolId, pickupDirections);
  }
  if (locationFields || input.name !== storedTool?.name) {
    enqueueJob(context, listingAlertsJob, { toolId });
  }
  return { toolId };
};

/** Null for an unmoved pin, which keeps its zip code and stays valid after its owner moves away. */
async function getChangedLocationFields(
  { member }: MemberContext,
  account: Account,
  storedTool: Tool | null,
  requestedPickup: GeoPoint | undefined,
) {
  const storedPickup = storedTool && getPickupPoint(storedTool);
  const pickup = requestedPickup ?? storedPickup ?? account.publicPoint;
  if (isEqual(pickup, storedPickup)) return null;
  if (getDistanceKm(pickup, getHomePoint(account)) > LIMITS.pickupMaxDistanceKm) {
    const message = `Choose a pickup point within ${LIMITS.pickupMaxDistanceKm} km of your home.`;
    throw new DomainError("invalid-argument", message, "pickup");
  }
  return getLocationFields(pickup, member, account);
}

function incrementToolCount({ transaction, member }: MemberContext): void {
  if (member.toolCount >= LIMITS.toolMaxCount) {
    const message = `You can list up to ${LIMITS.toolMaxCount} tools. Delete one to add another.`;
    throw new DomainError("resource-exhausted", message);
  }
  transaction.update(getMemberPath(member.id), { toolCount: member.toolCount + 1 });
}

function savePickupDirections(
  { transaction, member }: MemberContext,
  toolId: string,
  text: string,
) {
  const path = getPickupDirectionsPath(toolId);
  if (text) transaction.set(path, { ownerId: member.id, text });
  else transaction.delete(path);
}
