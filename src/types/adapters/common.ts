export type Unsubscribe = () => void;

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface PermissionControls {
  /** Reads the status without showing a system prompt. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}
