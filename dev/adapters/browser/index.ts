import { setWasmUrl } from "@lottiefiles/dotlottie-react";
import lottiePlayerUrl from "@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm";

import type { Adapters } from "@/types/adapters";
import type { FunctionsConnection } from "@platform/callFunction";
import { location } from "@platform/location";
import { createMediaStore } from "@platform/mediaStore";
import { network } from "@platform/network";

import { fileStorage } from "./fileStorage";
import { LeafletMapView } from "./map/LeafletMapView";
import { photoPicker } from "./photoPicker";
import { createPushClient } from "./push";
import { sharing } from "./sharing";
import { systemSettings, uncaughtErrors } from "./system";

export { createLocalMediaStore } from "./fileStorage";

// Lottie's browser player would load this file from a CDN.
setWasmUrl(lottiePlayerUrl);

export function createAdapters(connection: FunctionsConnection): Omit<Adapters, "crashReporter"> {
  return {
    mediaStore: createMediaStore(connection, async (uri) => (await fetch(uri)).arrayBuffer()),
    photoPicker,
    fileStorage,
    location,
    push: createPushClient(),
    sharing,
    systemSettings,
    network,
    uncaughtErrors,
    MapView: LeafletMapView,
  };
}
