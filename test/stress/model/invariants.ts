import assert from "node:assert/strict";

import { meanBy, sortBy, uniq } from "es-toolkit";

const BORROWER_ONLY_EVENT_TYPES = ["declined", "toolDelayed", "toolDelayCleared"];

function countMatches(items, isMatch) {
  return items.filter(isMatch).length;
}

function assertEqual(actual, expected, subject) {
  const message = `${subject} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}.`;
  assert.deepEqual(actual, expected, message);
}

/** The approved and active loans of a tool, which may have been deleted, by start date. */
function listBookedLoans({ loans }, toolId) {
  const bookedLoans = loans.filter(
    (loan) => loan.toolId === toolId && ["approved", "active"].includes(loan.state),
  );
  return sortBy(bookedLoans, ["startDate"]);
}

function assertExclusiveBookings(state) {
  for (const toolId of uniq(state.loans.map((loan) => loan.toolId))) {
    const loans = listBookedLoans(state, toolId);
    for (const [index, loan] of loans.slice(1).entries()) {
      assert(loans[index].endDate < loan.startDate, `${loans[index].path} overlaps ${loan.path}.`);
    }
    const activeCount = countMatches(loans, (loan) => loan.state === "active");
    assert(activeCount <= 1, `tools/${toolId} has ${activeCount} active loans.`);
  }
}

function assertToolsMatchLoans(state) {
  for (const tool of state.tools) {
    const loans = listBookedLoans(state, tool.id);
    const bookings = tool.bookings.filter(({ expiresAt }) => !expiresAt || expiresAt > state.now);
    assertEqual(
      sortBy(bookings, ["startDate"]).map(({ loanId, startDate, endDate, isActive }) => [
        loanId,
        startDate,
        endDate,
        isActive,
      ]),
      loans.map((loan) => [loan.id, loan.startDate, loan.endDate, loan.state === "active"]),
      `${tool.path}.bookings`,
    );
    // No step of a loan undoes the owner's pause.
    if (tool.status === "paused") continue;
    const hasActiveLoan = loans.some((loan) => loan.state === "active");
    assertEqual(tool.status, hasActiveLoan ? "onLoan" : "available", `${tool.path}.status`);
  }
}

function assertMemberCounts({ activeMembers, tools, loans }) {
  const endedLoans = loans.filter((loan) => loan.outcome && loan.pickupConfirmedBy.length === 2);
  for (const { id, path, toolCount, lentCount, borrowedCount } of activeMembers) {
    const expectedCounts = {
      toolCount: countMatches(tools, ({ ownerId }) => ownerId === id),
      lentCount: countMatches(endedLoans, ({ lenderId }) => lenderId === id),
      borrowedCount: countMatches(endedLoans, ({ borrowerId }) => borrowerId === id),
    };
    assertEqual({ toolCount, lentCount, borrowedCount }, expectedCounts, path);
  }
}

function assertRatings({ members, reviews, loans }) {
  for (const { id, path, ratingCount, ratingAvg } of members) {
    const receivedReviews = reviews.filter(({ subjectId }) => subjectId === id);
    assertEqual(ratingCount, receivedReviews.length, `${path}.ratingCount`);
    assertEqual(ratingAvg, meanBy(receivedReviews, ({ stars }) => stars) || 0, `${path}.ratingAvg`);
  }
  for (const { id, path, ratedBy } of loans) {
    const reviewCount = countMatches(reviews, ({ loanId }) => loanId === id);
    assertEqual(ratedBy.length, reviewCount, `${path}.ratedBy.length`);
  }
}

/** A message whose trigger has not run yet has an empty `readBy`, and is not counted. */
function assertUnreadCounts({ loans, threads, messages }) {
  for (const { id, path, participantIds, unreadCounts, unreadBy } of [...loans, ...threads]) {
    for (const uid of participantIds) {
      const unreadCount = countMatches(
        messages,
        ({ parentId, readBy }) => parentId === id && readBy.length > 0 && !readBy.includes(uid),
      );
      assertEqual(unreadCounts[uid], unreadCount, `${path}.unreadCounts.${uid}`);
      assertEqual(unreadBy.includes(uid), unreadCount > 0, `${path}.unreadBy.includes(${uid})`);
    }
  }
}

/** The closing that follows the second rating shares the notice of that rating. */
function isAnnouncedTo(uid, loan, { type, actorId }) {
  if (BORROWER_ONLY_EVENT_TYPES.includes(type)) return uid === loan.borrowerId;
  return actorId !== uid && !(type === "closed" && loan.ratedBy.length === 2);
}

function assertOneNoticePerLoanEvent({ activeMembers, storedLoans, notices }) {
  for (const { id: uid } of activeMembers) {
    const inbox = notices.filter(
      ({ parentId, category }) => parentId === uid && category === "loans",
    );
    for (const loan of storedLoans.filter(({ participantIds }) => participantIds.includes(uid))) {
      assertEqual(
        countMatches(inbox, ({ link }) => link === `/${loan.path}`),
        countMatches(loan.events, (event) => isAnnouncedTo(uid, loan, event)),
        `The notice count of users/${uid} for ${loan.path}`,
      );
    }
  }
}

function assertNoDuplicateNotices({ notices }) {
  const keys = notices
    .filter(({ category }) => category !== "loans")
    .map(({ parentId, title, body, link, createdAt }) =>
      JSON.stringify([parentId, title, body, link, createdAt]),
    );
  const duplicateKeys = keys.filter((key, index) => keys.indexOf(key) !== index);
  assertEqual(duplicateKeys, [], "The list of duplicate notices");
}

function assertSosReplyCounts({ sosRequests, threads }) {
  for (const { id, path, replyCount } of sosRequests) {
    const threadCount = countMatches(
      threads,
      ({ sos, lastMessage }) => sos?.id === id && lastMessage,
    );
    assertEqual(replyCount, threadCount, `${path}.replyCount`);
  }
}

function assertShownPhotosExist({ tools, loans, versions }) {
  const photoUrls = [
    ...tools.flatMap((tool) => tool.photoUrls),
    ...loans
      .filter(({ state }) => state === "active")
      .flatMap((loan) => [loan.toolPhotoUrl, ...loan.pickupPhotos, ...loan.returnPhotos]),
  ];
  for (const url of photoUrls) {
    assert(`photos/${new URL(url).searchParams.get("id")}` in versions, `${url} was deleted.`);
  }
}

/** These hold after every command. */
export function assertInvariants(state) {
  assertExclusiveBookings(state);
  assertToolsMatchLoans(state);
  assertMemberCounts(state);
  assertRatings(state);
  assertUnreadCounts(state);
  assertOneNoticePerLoanEvent(state);
  assertNoDuplicateNotices(state);
  assertSosReplyCounts(state);
  assertShownPhotosExist(state);
}

function assertMemberCopies({ members, tools, loans }) {
  for (const { id, displayName, ratingAvg } of members) {
    for (const tool of tools.filter(({ ownerId }) => ownerId === id)) {
      assertEqual(tool.ownerName, displayName, `${tool.path}.ownerName`);
      assertEqual(tool.ownerRatingAvg, ratingAvg, `${tool.path}.ownerRatingAvg`);
    }
    for (const loan of loans.filter(({ participantIds }) => participantIds.includes(id))) {
      const field = loan.lenderId === id ? "lenderName" : "borrowerName";
      assertEqual(loan[field], displayName, `${loan.path}.${field}`);
    }
  }
}

function assertDeletedMembersLeftNoData({ members, tools, loans, notices, sosRequests }) {
  const openLoans = loans.filter(({ state }) =>
    ["requested", "approved", "active"].includes(state),
  );
  for (const { id, path } of members.filter(({ status }) => status === "deleted")) {
    const remainingPaths = [
      ...tools.filter(({ ownerId }) => ownerId === id),
      ...openLoans.filter(({ participantIds }) => participantIds.includes(id)),
      ...notices.filter(({ parentId, sos }) => parentId === id || sos?.authorId === id),
      ...sosRequests.filter(({ authorId }) => authorId === id),
    ].map((document) => document.path);
    assertEqual(remainingPaths, [], `The remaining data of the deleted ${path}`);
  }
}

function assertBlocksEndedContact({ accounts, loans, notices, now }) {
  const unstartedLoans = loans.filter(
    ({ state, pickupRecord }) => ["requested", "approved"].includes(state) && !pickupRecord,
  );
  const openSosNotices = notices.filter(({ sos }) => sos?.isOpen && sos.expiresAt > now);
  for (const { parentId: blockerId, blockedIds } of accounts) {
    const isBlockedPair = (uids) =>
      uids.includes(blockerId) && uids.some((uid) => blockedIds.includes(uid));
    const remainingPaths = [
      ...unstartedLoans.filter(({ participantIds }) => isBlockedPair(participantIds)),
      ...openSosNotices.filter(({ parentId, sos }) => isBlockedPair([parentId, sos.authorId])),
    ].map((document) => document.path);
    assertEqual(remainingPaths, [], `The contact that users/${blockerId} has blocked`);
  }
}

/** These hold once every queued job has run. */
export function assertEventualInvariants(state) {
  assertMemberCopies(state);
  assertDeletedMembersLeftNoData(state);
  assertBlocksEndedContact(state);
}
