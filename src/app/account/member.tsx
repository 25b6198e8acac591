import { View } from "react-native";

import type { Member } from "@domain/members/member";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DocumentFallback } from "@/components/ui/DocumentFallback";
import { useMember } from "@/hooks/account/useMember";
import { useOpenDirectThread } from "@/hooks/chat/useOpenDirectThread";
import { useIsBlocked } from "@/hooks/neighbors/useIsBlocked";
import { useCurrentMember } from "@/hooks/useCurrentMember";

import type { ScreenProps } from "../navigation/stack";
import { ProfileScreen } from "../tabs/profile";
import { MemberMenu } from "./MemberMenu";
import { ProfileContent } from "./ProfileContent";

function NeighborProfile({ member }: { member: Member }) {
  const { openDirectThread, isOpening } = useOpenDirectThread();
  const isBlocked = useIsBlocked(member.id);

  return (
    <ProfileContent member={member} areToolsHidden={isBlocked}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {isBlocked ? (
            <Banner tone="neutral" icon="ban" message="You blocked this member." />
          ) : (
            <Button
              label="Message"
              icon="chatbubble-ellipses-outline"
              size="small"
              isLoading={isOpening}
              onPress={() => openDirectThread(member.id)}
            />
          )}
        </View>
        <MemberMenu member={member} />
      </View>
    </ProfileContent>
  );
}

export function MemberScreen({ navigation, route }: ScreenProps<"Member">) {
  const { memberId } = route.params;
  const isOwnProfile = useCurrentMember().member.id === memberId;
  const query = useMember(memberId);
  const { data: member } = query;

  if (isOwnProfile) return <ProfileScreen />;
  if (member?.status === "active") return <NeighborProfile member={member} />;
  return (
    <DocumentFallback
      query={query}
      skeleton="rows"
      illustration="noTools"
      title={
        member?.status === "deleted"
          ? "This neighbor left Overfence"
          : "This profile isn't available"
      }
      message="Any loans and chats you shared are still in your history."
    >
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </DocumentFallback>
  );
}
