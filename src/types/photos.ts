export type PhotoSource = "camera" | "library";

export type UploadState =
  | { status: "uploading"; progress: number }
  | { status: "offline" }
  | { status: "failed"; message: string };

/** A photo of a form that is not yet submitted. */
export interface DraftPhoto {
  /** The `FileStorage` key of a local photo, and the URL of any other. */
  id: string;
  isLocal: boolean;
  uri: string;
}
