import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/types/adapters";

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareViewAsImage(viewRef) {
    const location = await captureRef(viewRef, { format: "png" });
    // iOS returns a bare path and Android a file URL.
    const uri = location.startsWith("file://") ? location : `file://${location}`;
    await shareAsync(uri, { mimeType: "image/png" });
  },

  async shareTextFile({ fileName, mimeType, content }) {
    // `fileName` can hold a tool's name, such as `Wet/dry vacuum`.
    const file = new File(Paths.cache, fileName.replace(/[^\w.-]+/g, "-"));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
