import { runWorlds } from "./runWorlds";

process.once("message", async (options) => {
  process.send(await runWorlds(options), () => process.exit());
});
