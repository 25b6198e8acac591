import { View } from "react-native";

import type { Tool } from "@domain/tools/tool";

import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { RatingLabel } from "@/components/ui/RatingLabel";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useOpenDirectThread } from "@/hooks/chat/useOpenDirectThread";

import { useAppNavigation } from "../../navigation/stack";

export function OwnerRow({ tool, canMessage }: { tool: Tool; canMessage: boolean }) {
  const navigation = useAppNavigation();
  const { openDirectThread, isOpening } = useOpenDirectThread();

  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        accessibilityHint="Opens the owner's profile"
        onPress={() => navigation.navigate("Member", { memberId: tool.ownerId })}
        className="flex-1 flex-row items-center gap-3"
      >
        <Avatar name={tool.ownerName} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {tool.ownerName}
          </Text>
          <RatingLabel average={tool.ownerRatingAvg} count={tool.ownerRatingCount} />
        </View>
      </Touchable>
      {canMessage && (
        <IconButton
          icon="chatbubble-ellipses-outline"
          label={`Message ${tool.ownerName}`}
          color="primary-strong"
          isDisabled={isOpening}
          onPress={() => openDirectThread(tool.ownerId)}
          className="bg-primary-soft"
        />
      )}
    </View>
  );
}
