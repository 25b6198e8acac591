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
  /** Loads the full photos, for sizes at which a thumbnail blurs. */
  isFullSize?: boolean;
}

/** Read-only thumbnails that open full screen. */
export function PhotoStrip({
  urls,
  label,
  photoClassName = "size-16",
  isFullSize,
}: PhotoStripProps) {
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
          <Photo url={url} isFullSize={isFullSize} className="flex-1 rounded-xl" />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </View>
  );
}
