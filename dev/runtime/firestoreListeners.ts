import type { BrowserContext } from "@playwright/test";

interface ListenRequest {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

/** A WebChannel session, which carries a page's listeners. */
interface Channel {
  targetIds: Set<number>;
  messageCount: number;
}

export function parseListenRequests(form: URLSearchParams): ListenRequest[] {
  const messages = [...form].filter(([name]) => name.endsWith("__data__"));
  return messages.map(([, json]) => JSON.parse(json) as ListenRequest);
}

function removeTargets(channelUrl: string, { targetIds, messageCount }: Channel) {
  const form = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  const database = new URL(channelUrl).searchParams.get("database");
  for (const [index, removeTarget] of [...targetIds].entries()) {
    form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  }
  return fetch(`${channelUrl}&RID=1`, { method: "POST", body: form });
}

/**
 * Returns a function that removes the Firestore listeners that `context` left open. The emulator
 * keeps those of a closed or reloaded page, and each one slows every later write.
 */
export function trackFirestoreListeners(context: BrowserContext): () => Promise<unknown> {
  const channelsByUrl = new Map<string, Channel>();
  let newestChannel: Channel;

  context.on("response", (response) => {
    const url = new URL(response.url());
    if (!url.pathname.endsWith("/Listen/channel")) return;
    // A channel's first request has no session id yet.
    const hasSessionId = url.searchParams.has("SID");
    if (!hasSessionId) newestChannel = { targetIds: new Set(), messageCount: 0 };
    for (const name of [...url.searchParams.keys()]) {
      if (!["VER", "database", "SID"].includes(name)) url.searchParams.delete(name);
    }
    url.searchParams.sort();
    const channel = channelsByUrl.get(url.href) ?? newestChannel;
    if (hasSessionId) channelsByUrl.set(url.href, channel);

    const form = new URLSearchParams(response.request().postData() ?? "");
    const messageCount = Number(form.get("ofs")) + Number(form.get("count"));
    channel.messageCount = Math.max(channel.messageCount, messageCount);
    for (const { addTarget, removeTarget } of parseListenRequests(form)) {
      if (addTarget) channel.targetIds.add(addTarget.targetId);
      if (removeTarget) channel.targetIds.delete(removeTarget);
    }
  });
  return () => Promise.all([...channelsByUrl].map(([url, channel]) => removeTargets(url, channel)));
}
