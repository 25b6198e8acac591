import { View } from "react-native";

import type { Tool } from "@domain/tools/tool";

import { IconButton } from "@/components/ui/IconButton";
import { RatingLabel } from "@/components/ui/RatingLabel";
import { useOpenDirectThread } from "@/hooks/chat/useOpenDirectThread";

import { MemberLink } from "../../neighbors/MemberLink";

export function OwnerRow({ tool, canMessage }: { tool: Tool; canMessage: boolean }) {
  const { openDirectThread, isOpening } = useOpenDirectThread();

  return (
    <View className="flex-row items-center gap-2">
      <MemberLink memberId={tool.ownerId} name={tool.ownerName}>
        <RatingLabel average={tool.ownerRatingAvg} count={tool.ownerRatingCount} />
      </MemberLink>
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
