export type PhotoPickerResult =
  /** `error` names a chosen file that was left out because it cannot be decoded. */
  | { status: "picked"; uris: string[]; error?: Error }
  | { status: "cancelled" }
  | { status: "denied" };

/**
 * Returns temporary files, upright and no larger than `LIMITS.photoMaxEdgePixels`. Rejects with a
 * `DomainError` when none of the chosen files can be decoded.
 */
export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickerResult>;
  pickFromLibrary: (maxCount: number) => Promise<PhotoPickerResult>;
  /** Returns, once, the URIs of photos picked after Android ended the app's activity. */
  getPendingPhotos: () => Promise<string[]>;
}
