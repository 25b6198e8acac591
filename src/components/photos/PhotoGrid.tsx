import { useState } from "react";
import { Keyboard, View } from "react-native";

import type { PhotoDraftControls } from "@/hooks/usePhotoDraft";
import type { DraftPhoto, PhotoSource, UploadState } from "@/types/photos";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

const SOURCE_BUTTONS = {
  camera: { icon: "camera-outline", label: "Take photo" },
  library: { icon: "images-outline", label: "Choose photos" },
} as const;

interface PhotoGridProps {
  draft: PhotoDraftControls;
  sources: PhotoSource[];
  firstPhotoCaption?: string;
  getUploadState?: (photo: DraftPhoto) => UploadState | undefined;
}

/** A draft's photos, followed by a dashed tile for each source while there is room for more. */
export function PhotoGrid({ draft, sources, firstPhotoCaption, getUploadState }: PhotoGridProps) {
  const { photos } = draft;
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const availableSources = draft.isFull ? [] : sources;

  function pickPhotos(source: PhotoSource) {
    Keyboard.dismiss();
    void draft.pickPhotos(source);
  }

  return (
    <View className="gap-3">
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.id} className="w-[33.3%] p-1">
            <PhotoTile
              uri={photo.uri}
              index={index}
              caption={index === 0 ? firstPhotoCaption : undefined}
              uploadState={getUploadState?.(photo)}
              onPress={() => setViewedIndex(index)}
              onRemove={() => draft.removePhoto(photo)}
            />
          </View>
        ))}
        {availableSources.map((source) => (
          <View
            key={source}
            className={`w-[33.3%] grow p-1 ${photos.length === 0 ? "min-h-36" : ""}`}
          >
            <Touchable
              aria-label={SOURCE_BUTTONS[source].label}
              disabled={draft.isPicking || !draft.isRestored}
              onPress={() => pickPhotos(source)}
              className="grow items-center justify-center gap-1 rounded-2xl border border-dashed border-primary-strong bg-primary-soft p-2"
            >
              <View className="h-8 justify-center">
                {draft.isPicking ? (
                  <Spinner />
                ) : (
                  <Icon name={SOURCE_BUTTONS[source].icon} size={28} color="primary-strong" />
                )}
              </View>
              <Text
                variant={photos.length === 0 ? "label" : "captionStrong"}
                color="primary-strong"
                className="text-center"
              >
                {SOURCE_BUTTONS[source].label}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
      {draft.isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera"
          title="Camera access is off"
          message="Overfence uses the camera to show a tool and record its condition. Allow it in Settings, then try again."
        >
          <Button
            label="Open Settings"
            variant="outline"
            size="small"
            onPress={draft.openSettings}
          />
        </Banner>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          urls={photos.map(({ uri }) => uri)}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
