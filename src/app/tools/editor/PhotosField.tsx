import { compact } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";

import { LIMITS } from "@domain/limits";

import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { PhotoOrderSheet } from "@/components/photos/PhotoOrderSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { Text } from "@/components/ui/Text";
import type { ToolEditor } from "@/hooks/tools/useToolEditor";

export function PhotosField({ editor }: { editor: ToolEditor }) {
  const { photoDraft, uploads, photoError } = editor;
  const { photos } = photoDraft;
  const [isReordering, setIsReordering] = useState(false);
  const uploadStates = compact(photos.map(uploads.getUploadState));
  const failure = uploadStates.find((state) => state.status === "failed");

  return (
    <View className="gap-2">
      <PhotoGrid
        draft={photoDraft}
        sources={["camera", "library"]}
        firstPhotoCaption="Cover"
        getUploadState={uploads.getUploadState}
      />
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" color="muted" className="shrink">
          {photos.length === 0
            ? "Start with a photo of the tool on its own."
            : `${photos.length} of ${LIMITS.toolPhotoMaxCount} photos`}
        </Text>
        {photos.length > 1 && (
          <Button
            label="Reorder"
            icon="swap-horizontal"
            variant="text"
            size="small"
            onPress={() => setIsReordering(true)}
            className="-mr-3"
          />
        )}
      </View>
      <FieldError message={photoError} />
      {failure && (
        <Banner tone="danger" title={failure.message}>
          <Button label="Retry" variant="outline" size="small" onPress={uploads.retryUploads} />
        </Banner>
      )}
      {uploadStates.some(({ status }) => status === "offline") && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message="Your draft is safe on this phone. Photos will upload when you reconnect."
        />
      )}
      <PhotoOrderSheet
        isVisible={isReordering}
        photos={photos}
        onMove={photoDraft.movePhoto}
        onClose={() => setIsReordering(false)}
      />
    </View>
  );
}
