import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { getThumbnailUrl } from "@domain/photos/urls";

import { IconButton } from "../ui/IconButton";
import { ScreenModal } from "../ui/ScreenModal";
import { useImageRetry } from "../ui/useImageRetry";
import { PageStepper } from "./PageStepper";

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Sized to the photo's own proportions, since the gallery limits panning to its child's bounds. */
function FittedPhoto({ url, label }: { url: string; label: string }) {
  const { retryCount, handleError } = useImageRetry(url);
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);

  return (
    <Image
      key={retryCount}
      source={{ uri: url }}
      placeholder={{ uri: getThumbnailUrl(url) }}
      contentFit="contain"
      placeholderContentFit="contain"
      allowDownscaling={false}
      accessible
      accessibilityLabel={label}
      onError={handleError}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, windowSize)}
    />
  );
}

/** Shows photos full screen while mounted. Pinch or double-tap zooms, and a swipe turns the page. */
export function PhotoViewer({ urls, initialIndex, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <ScreenModal title="Photos" onClose={onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <View className="flex-1 bg-scrim">
          <Gallery
            ref={galleryRef}
            data={urls}
            initialIndex={initialIndex}
            keyExtractor={(url) => url}
            renderItem={(url, urlIndex) => (
              <FittedPhoto url={url} label={`Photo ${urlIndex + 1}`} />
            )}
            onIndexChange={setIndex}
            onSwipe={(direction) => direction === "down" && onClose()}
          />
          <View className="absolute right-3 mt-3" style={{ top: insets.top }}>
            <IconButton
              icon="close"
              label="Close"
              color="on-scrim"
              onPress={onClose}
              className="bg-scrim/75"
            />
          </View>
          <View className="absolute mb-4 self-center" style={{ bottom: insets.bottom }}>
            <PageStepper
              index={index}
              pageCount={urls.length}
              onChange={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </ScreenModal>
  );
}
