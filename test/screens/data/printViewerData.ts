// Usage: printViewerData.ts VIEWER. For the native tests, whose runtime cannot load the server.
import { runScript } from "../../../dev/runtime/script";
import { arrangeViewerData } from ".";

runScript(async () => console.log(JSON.stringify(await arrangeViewerData(process.argv[2]))));
