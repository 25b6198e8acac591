import { View } from "react-native";

import type { DraftPhoto } from "@/types/photos";

import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Photo } from "../ui/Photo";
import { Sheet } from "../ui/Sheet";

interface PhotoOrderSheetProps {
  isVisible: boolean;
  photos: DraftPhoto[];
  onMove: (photo: DraftPhoto, targetIndex: number) => void;
  onClose: () => void;
}

export function PhotoOrderSheet({ isVisible, photos, onMove, onClose }: PhotoOrderSheetProps) {
  return (
    <Sheet isVisible={isVisible} title="Reorder photos" onClose={onClose}>
      <View>
        {photos.map((photo, index) => (
          <ListRow
            key={photo.id}
            title={`Photo ${index + 1}`}
            subtitle={index === 0 ? "Cover" : undefined}
            leading={<Photo url={photo.uri} className="size-14 rounded-xl" />}
            trailing={
              <View className="flex-row gap-2">
                <IconButton
                  icon="arrow-up"
                  label={`Move photo ${index + 1} up`}
                  isDisabled={index === 0}
                  onPress={() => onMove(photo, index - 1)}
                  className="bg-subtle"
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move photo ${index + 1} down`}
                  isDisabled={index === photos.length - 1}
                  onPress={() => onMove(photo, index + 1)}
                  className="bg-subtle"
                />
              </View>
            }
          />
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
