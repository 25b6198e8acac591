import type { GeoPoint } from "@domain/common/geo";

import type { PermissionControls } from "./common";

export interface LocationProvider extends PermissionControls {
  /** Never prompts or rejects: null means no permission, no location service or a timeout. */
  getPosition: () => Promise<GeoPoint | null>;
}
