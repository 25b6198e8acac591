import { once } from "node:events";
import { connect, createServer } from "node:net";

import { LOOPBACK_HOST } from "../../dev/runtime/environment";

/** Shorter chunks are HTTP/2 control frames, which carry neither a request nor a reply. */
const PAYLOAD_MIN_BYTES = 48;

/**
 * A TCP proxy on loopback in front of the emulator at `targetPort`. `selectFault` receives the text
 * of each request chunk, and returns "dropRequest", "dropReply", "stall" or undefined.
 */
export async function startFaultProxy(targetPort, selectFault) {
  const clients = new Set();
  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    let fault;
    function closeConnection() {
      clients.delete(client);
      client.destroy();
      upstream.destroySoon();
    }

    clients.add(client);
    client.on("data", (chunk) => {
      if (chunk.length >= PAYLOAD_MIN_BYTES) fault ??= selectFault(chunk.toString());
      if (fault === "dropRequest") closeConnection();
      else if (fault !== "stall") upstream.write(chunk);
    });
    upstream.on("data", (chunk) => {
      if (fault === "dropReply" && chunk.length >= PAYLOAD_MIN_BYTES) closeConnection();
      else client.write(chunk);
    });
    client.on("error", closeConnection).on("close", closeConnection);
    upstream.on("error", closeConnection).on("close", () => client.end());
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  function resetConnections() {
    for (const client of clients) client.destroy();
  }
  return {
    port: server.address().port,
    resetConnections,
    close() {
      server.close();
      resetConnections();
    },
  };
}
