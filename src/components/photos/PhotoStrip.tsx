import { useState } from "react";
import { View } from "react-native";

import { Photo } from "../ui/Photo";
import { Touchable } from "../ui/Touchable";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoStripProps {
  urls: string[];
  /** Such as "Pickup photo". Each thumbnail appends its number. */
  label: string;
  /** Sets each thumbnail's size. */
  photoClassName?: string;
}

/** Read-only thumbnails that open full screen. */
export function PhotoStrip({ urls, label, photoClassName = "size-16" }: PhotoStripProps) {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={`${label} ${index + 1}`}
          onPress={() => setViewedIndex(index)}
          className={photoClassName}
        >
          <Photo url={url} className="flex-1 rounded-xl" />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </View>
  );
}
