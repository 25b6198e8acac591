import type { ComponentType } from "react";

import type { FileStorage } from "./fileStorage";
import type { LocationProvider } from "./location";
import type { MapViewProps } from "./map";
import type { MediaStore } from "./mediaStore";
import type { PhotoPicker } from "./photoPicker";
import type { PushClient } from "./push";
import type { Sharing } from "./sharing";
import type { CrashReporter, NetworkMonitor, SystemSettings, UncaughtErrors } from "./system";

export type * from "./common";
export type * from "./fileStorage";
export type * from "./location";
export type * from "./map";
export type * from "./mediaStore";
export type * from "./photoPicker";
export type * from "./push";
export type * from "./sharing";
export type * from "./system";

/** Everything that the app needs from the device. An entry point passes these to `App`. */
export interface Adapters {
  mediaStore: MediaStore;
  photoPicker: PhotoPicker;
  fileStorage: FileStorage;
  location: LocationProvider;
  push: PushClient;
  sharing: Sharing;
  systemSettings: SystemSettings;
  network: NetworkMonitor;
  crashReporter: CrashReporter;
  uncaughtErrors: UncaughtErrors;
  MapView: ComponentType<MapViewProps>;
}
