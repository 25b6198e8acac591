import "./polyfills";

import { File } from "expo-file-system";
import { PROVIDER_GOOGLE } from "react-native-maps";

import type { Adapters } from "@/types/adapters";

import type { FunctionsConnection } from "./callFunction";
import { createCrashReporter } from "./crashReporter";
import { fileStorage } from "./fileStorage";
import { location } from "./location";
import { createMapView } from "./map/createMapView";
import { createMediaStore } from "./mediaStore";
import { network } from "./network";
import { photoPicker } from "./photoPicker";
import { createPushClient } from "./push";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";
import { uncaughtErrors } from "./uncaughtErrors";

export function createPlatformAdapters(connection: FunctionsConnection): Adapters {
  return {
    mediaStore: createMediaStore(connection, (uri) => new File(uri).arrayBuffer()),
    photoPicker,
    fileStorage,
    location,
    push: createPushClient(network),
    sharing,
    systemSettings,
    network,
    crashReporter: createCrashReporter(connection),
    uncaughtErrors,
    MapView: createMapView(PROVIDER_GOOGLE),
  };
}
