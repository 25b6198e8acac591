import type { RefObject } from "react";
import type { View } from "react-native";

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Opens the system share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  shareText: (message: string) => Promise<void>;
  /** The view of `viewRef` needs `collapsable={false}`, or Android may optimize it away. */
  shareViewAsImage: (viewRef: RefObject<View | null>) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
}
