import { iteratePages } from "@functions/core/documents";

import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";

const server = createTestServer();
afterAll(() => server.close());

test("the schedule finishes a job whose trigger never ran", async () => {
  const owner = await createMember(server);
  const tool = await createTool(server, owner);
  await server.runCommand(owner, "updateDisplayName", { displayName: "Renamed" });

  server.advanceTime({ minutes: 15 });
  await server.runScheduledTasks();

  expect(await server.readDocument(`tools/${tool.id}`)).toMatchObject({ ownerName: "Renamed" });
  expect(await server.readCollection("jobs")).toEqual([]);
});

test("iteratePages visits every document once", async () => {
  const items = server.db.collection("items");
  await Promise.all(["a", "b", "c", "d"].map((id) => items.doc(id).set({})));

  const pages = [];
  for await (const page of iteratePages(items, 2)) pages.push(page.map(({ id }) => id));

  expect(pages).toEqual([
    ["a", "b"],
    ["c", "d"],
  ]);
});
