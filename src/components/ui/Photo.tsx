import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { getThumbnailUrl } from "@domain/photos/urls";

import { Icon } from "./Icon";
import { useImageRetry } from "./useImageRetry";

interface PhotoProps {
  url: string;
  /** Loads the full photo in place of its thumbnail. */
  isFullSize?: boolean;
  /** Sets the size and corner radius. */
  className: string;
}

/** Decorative: the text beside it or the control around it carries the accessible label. */
export function Photo({ url, isFullSize, className }: PhotoProps) {
  const { retryCount, handleError } = useImageRetry(url);
  const thumbnail = { uri: getThumbnailUrl(url) };
  return (
    <View className={`items-center justify-center overflow-hidden bg-subtle ${className}`}>
      <Icon name="image-outline" color="outline" />
      <Image
        key={retryCount}
        source={isFullSize ? { uri: url } : thumbnail}
        placeholder={isFullSize ? thumbnail : undefined}
        placeholderContentFit="cover"
        recyclingKey={url}
        cachePolicy="memory-disk"
        accessibilityLabel=""
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
