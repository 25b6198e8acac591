import { mergeSummaries } from "@domain/chat/summary";
import { buildTimeline } from "@domain/chat/timeline";

describe("buildTimeline", () => {
  const createTime = (day, hour, minute = 0) => new Date(2030, 5, day, hour, minute);

  function createMessage(id, sentAt, senderId = "ana", readBy = [senderId]) {
    return { id, text: id, senderId, sentAt, readBy };
  }

  function createApprovedLoan(createdAt) {
    const events = [{ type: "approved", actorId: "ben", detail: "", createdAt }];
    return { lenderId: "ben", lenderName: "Ben", borrowerId: "ana", borrowerName: "Ana", events };
  }

  /** `messages` is oldest first. */
  function buildEntries(messages, overrides = {}) {
    const defaults = { viewerId: "ana", hasOlderMessages: false, outboxMessages: [], loan: null };
    return buildTimeline({ ...defaults, messages: [...messages].reverse(), ...overrides });
  }

  const getLabels = (entries) => entries.map((entry) => entry.text ?? entry.title ?? entry.type);

  it("starts each day with a separator", () => {
    const entries = buildEntries([
      createMessage("a", createTime(1, 9)),
      createMessage("b", createTime(1, 23, 59)),
      createMessage("c", createTime(2, 0)),
    ]);

    expect(getLabels(entries)).toEqual(["day", "a", "b", "day", "c"]);
  });

  it("orders loan events among the messages", () => {
    const messages = [createMessage("a", createTime(1, 9)), createMessage("b", createTime(1, 11))];

    const entries = buildEntries(messages, { loan: createApprovedLoan(createTime(1, 10)) });

    expect(getLabels(entries)).toEqual(["day", "a", "Ben approved the request", "b"]);
  });

  it("starts with the oldest loaded message while older pages remain", () => {
    const entries = buildEntries([createMessage("a", createTime(1, 11))], {
      loan: createApprovedLoan(createTime(1, 10)),
      hasOlderMessages: true,
    });

    expect(getLabels(entries)).toEqual(["a"]);
  });

  it("derives a message's status from its sender and readBy", () => {
    const [, ...entries] = buildEntries([
      createMessage("a", createTime(1, 9), "ana", ["ana", "ben"]),
      createMessage("b", createTime(1, 10), "ben"),
      createMessage("c", createTime(1, 11), "ana", []),
    ]);

    expect(entries.map(({ status }) => status)).toEqual(["read", "received", "sent"]);
  });

  it("ends a group at a gap of five minutes or a change of sender", () => {
    const [, ...entries] = buildEntries([
      createMessage("a", createTime(1, 9, 0)),
      createMessage("b", createTime(1, 9, 4)),
      createMessage("c", createTime(1, 9, 9)),
      createMessage("d", createTime(1, 9, 10), "ben"),
    ]);

    expect(entries.map(({ isLastInGroup }) => isLastInGroup)).toEqual([false, true, true, true]);
  });

  it("lists unsent messages last when the device clock is behind", () => {
    const outboxMessages = [{ id: "b", text: "b", time: createTime(1, 8), status: "waiting" }];

    const entries = buildEntries([createMessage("a", createTime(1, 9))], { outboxMessages });

    expect(getLabels(entries)).toEqual(["day", "a", "b"]);
  });

  it("lists a delivered message once while the outbox still holds it", () => {
    const outboxMessages = [{ id: "a", text: "a", time: createTime(1, 9), status: "sending" }];

    const entries = buildEntries([createMessage("a", createTime(1, 9))], { outboxMessages });

    expect(entries).toMatchObject([{ type: "day" }, { id: "a", status: "sent" }]);
  });

  it("keeps a sent message until the listener delivers it", () => {
    const outboxMessages = [{ id: "b", text: "b", time: createTime(1, 10), status: "sent" }];

    const entries = buildEntries([createMessage("a", createTime(1, 9))], {
      outboxMessages,
      hasOlderMessages: true,
    });

    expect(getLabels(entries)).toEqual(["a", "b"]);
  });

  it("omits a sent message that newer messages have pushed out of the page", () => {
    const outboxMessages = [{ id: "a", text: "a", time: createTime(1, 8), status: "sent" }];

    const entries = buildEntries([createMessage("b", createTime(1, 9))], {
      outboxMessages,
      hasOlderMessages: true,
    });

    expect(getLabels(entries)).toEqual(["b"]);
  });
});

describe("mergeSummaries", () => {
  function createList(times, hasMore) {
    return {
      summaries: times.map((time) => ({ lastMessage: { sentAt: new Date(time) } })),
      hasMore,
    };
  }

  const mergeTimes = (...lists) =>
    mergeSummaries(lists).map(({ lastMessage }) => lastMessage.sentAt.getTime());

  it("interleaves complete lists, newest first", () => {
    expect(mergeTimes(createList([9, 2], false), createList([5, 1], false))).toEqual([9, 5, 2, 1]);
  });

  it("withholds rows that are older than the end of an incomplete list", () => {
    expect(mergeTimes(createList([9, 7], true), createList([8, 1], false))).toEqual([9, 8, 7]);
  });
});
