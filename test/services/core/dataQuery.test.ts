import { createToolQuery } from "@/services/tools/toolQueries";

import { getEmulatorServer } from "../../support/emulatorServer";
import { createMember } from "../../support/members";
import { createPhone, waitUntil } from "../../support/phone";
import { createTool } from "../../support/tools";

const server = getEmulatorServer();

let phone;

afterEach(() => phone.close());

test("an open tool that was paused is readable again once it is resumed", async () => {
  const owner = await createMember(server);
  const { id: toolId } = await createTool(server, owner);
  phone = await createPhone(await createMember(server));
  const query = createToolQuery(toolId);
  const readTool = () => phone.session.liveQueries.getState(query).data;
  await server.runCommand(owner, "setToolPaused", { toolId, paused: true });
  phone.session.liveQueries.retain(query);
  await waitUntil(() => readTool() === null);

  await server.runCommand(owner, "setToolPaused", { toolId, paused: false });
  await waitUntil(() => readTool() !== null);

  expect(readTool()).toMatchObject({ id: toolId, status: "available" });
});
