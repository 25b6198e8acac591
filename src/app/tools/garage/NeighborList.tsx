import { formatCount } from "@domain/common/text";

import { Avatar } from "@/components/ui/Avatar";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { useNeighbors } from "@/hooks/tools/useNeighbors";

import { BrowseToolsButton } from "../../discovery/BrowseToolsButton";
import { useAppNavigation } from "../../navigation/stack";

export function NeighborList() {
  const navigation = useAppNavigation();
  const neighborsQuery = useNeighbors();

  return (
    <QueryList
      query={neighborsQuery}
      keyExtractor={(neighbor) => neighbor.id}
      renderItem={({ item: neighbor }) => (
        <ListRow
          title={neighbor.displayName}
          subtitle={`${formatCount(neighbor.loanCount, "loan")} · ${neighbor.lastToolName}`}
          leading={<Avatar name={neighbor.displayName} />}
          onPress={() => navigation.navigate("Member", { memberId: neighbor.id })}
        />
      )}
      emptyState={
        <EmptyState
          illustration="handoff"
          title="No neighbors yet"
          message="Everyone you lend to or borrow from shows up here, with their tools one tap away."
        >
          <BrowseToolsButton variant="secondary" />
        </EmptyState>
      }
    />
  );
}
