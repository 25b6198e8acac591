import { useState } from "react";

import type { Member } from "@domain/members/member";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Text } from "@/components/ui/Text";
import { useMember } from "@/hooks/account/useMember";
import { useBlockedIds } from "@/hooks/neighbors/useBlockedIds";

import { BlockDialog } from "./BlockDialog";

interface BlockedMemberRowProps {
  memberId: string;
  onUnblock: (member: Member) => void;
}

/** Each row reads its own member, so the screen reads only the rows that are in view. */
function BlockedMemberRow({ memberId, onUnblock }: BlockedMemberRowProps) {
  const { data: member, status } = useMember(memberId);
  if (!member) {
    return (
      <ListRow
        title={status === "loading" ? "Loading…" : "Reconnect to see this member"}
        titleColor="muted"
        leading={<IconCircle icon="person" tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={member.displayName}
      leading={<Avatar name={member.displayName} />}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${member.displayName}`}
          variant="outline"
          size="small"
          onPress={() => onUnblock(member)}
        />
      }
    />
  );
}

export function BlockedMembersScreen() {
  const blockedIds = useBlockedIds();
  const [selectedMember, setSelectedMember] = useState<Member>();

  return (
    <>
      <QueryList
        query={blockedIds}
        keyExtractor={(memberId) => memberId}
        renderItem={({ item }) => (
          <BlockedMemberRow memberId={item} onUnblock={setSelectedMember} />
        )}
        ListHeaderComponent={
          blockedIds.data?.length ? (
            <Text variant="small" color="muted" className="pb-3">
              Blocked members can’t send you messages, requests or SOS, and you don’t see their
              tools.
            </Text>
          ) : null
        }
        emptyState={
          <EmptyState
            illustration="lend"
            title="You haven't blocked anyone"
            message="If a neighbor bothers you, you can block them from their profile."
          />
        }
      />
      {selectedMember && (
        <BlockDialog member={selectedMember} onClose={() => setSelectedMember(undefined)} />
      )}
    </>
  );
}
