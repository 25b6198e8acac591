export type PhotoPickerResult =
  { status: "picked"; uris: string[] } | { status: "cancelled" } | { status: "denied" };

/**
 * Returns temporary files, upright and no larger than `LIMITS.photoMaxEdgePixels`. Rejects with a
 * `DomainError` when a chosen file cannot be decoded.
 */
export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickerResult>;
  pickFromLibrary: (maxCount: number) => Promise<PhotoPickerResult>;
  /** Returns, once, the URIs of photos picked after Android ended the app's activity. */
  getPendingPhotos: () => Promise<string[]>;
}
