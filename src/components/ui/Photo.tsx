import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { getThumbnailUrl } from "@domain/photos/urls";

import { Icon } from "./Icon";

interface PhotoProps {
  url: string;
  /** Omit it where text beside the photo already names the subject. */
  accessibilityLabel?: string;
  /** Loads the full photo in place of its thumbnail. */
  isFullSize?: boolean;
  /** Sets the size and corner radius. */
  className: string;
}

export function Photo({ url, accessibilityLabel = "", isFullSize, className }: PhotoProps) {
  const thumbnail = { uri: getThumbnailUrl(url) };
  return (
    <View className={`items-center justify-center overflow-hidden bg-subtle ${className}`}>
      <Icon name="image-outline" color="outline" />
      <Image
        source={isFullSize ? { uri: url } : thumbnail}
        placeholder={isFullSize ? thumbnail : undefined}
        placeholderContentFit="cover"
        recyclingKey={url}
        cachePolicy="memory-disk"
        accessible={accessibilityLabel !== ""}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
