import { View } from "react-native";

import type { UploadState } from "@/types/photos";

import { Icon } from "../ui/Icon";
import { Photo } from "../ui/Photo";
import { Pill } from "../ui/Pill";
import { Touchable } from "../ui/Touchable";

interface PhotoTileProps {
  uri: string;
  index: number;
  caption?: string;
  uploadState?: UploadState;
  onPress: () => void;
  onRemove: () => void;
}

function UploadIndicator({ uploadState }: { uploadState: UploadState }) {
  if (uploadState.status !== "uploading") {
    const icon = uploadState.status === "failed" ? "alert-circle" : "cloud-offline";
    return <Icon name={icon} size={28} color="on-scrim" />;
  }

  const percent = Math.round(uploadState.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 w-full overflow-hidden rounded-full bg-on-scrim/50"
    >
      <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}

export function PhotoTile({ uri, index, caption, uploadState, onPress, onRemove }: PhotoTileProps) {
  return (
    <View className="aspect-square overflow-hidden rounded-2xl border border-border">
      <Touchable aria-label={`Photo ${index + 1}`} onPress={() => onPress()} className="flex-1">
        <Photo url={uri} className="flex-1" />
      </Touchable>
      <View
        className={`pointer-events-none absolute inset-0 justify-end ${uploadState ? "bg-scrim/50 p-3" : "p-1.5"}`}
      >
        {uploadState && <UploadIndicator uploadState={uploadState} />}
        {!uploadState && caption !== undefined && <Pill label={caption} tone="overlay" />}
      </View>
      <Touchable
        aria-label={`Remove photo ${index + 1}`}
        onPress={() => onRemove()}
        className="absolute right-0 top-0 items-end p-1.5"
      >
        <View className="rounded-full bg-scrim/75 p-1">
          <Icon name="close" size={16} color="on-scrim" />
        </View>
      </Touchable>
    </View>
  );
}
