import "./sharing.css";

import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/types/adapters";
import { showToast } from "@/utils/toast";

function downloadFile(fileName: string, dataUrl: string): void {
  Object.assign(document.createElement("a"), { href: dataUrl, download: fileName }).click();
}

/** A desktop browser has no share sheet, so text is copied and files are downloaded. */
export const sharing: Sharing = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast("Copied. Paste it into a message.");
  },

  async shareViewAsImage(viewRef) {
    downloadFile("overfence.png", await captureRef(viewRef, { format: "png", result: "data-uri" }));
  },

  shareTextFile({ fileName, mimeType, content }) {
    downloadFile(fileName, `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`);
    return Promise.resolve();
  },
};
