import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { groupBy, sortBy, uniq } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";

import type { Loan } from "@domain/loans/loan";
import { getLoanStatus, type LoanStatus } from "@domain/loans/status";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { GUTTER } from "@/constants/theme";
import { useAttentionCount, useRoleLoans } from "@/hooks/loans/useLoans";
import { useUnsentRequests } from "@/hooks/loans/useUnsentLoanItems";
import { useNow } from "@/hooks/useNow";

import { BrowseToolsButton } from "../discovery/BrowseToolsButton";
import { LoanRow } from "../loans/LoanRow";
import { UnsentRequestCard } from "../loans/UnsentRequestCard";
import { useAppNavigation, type TabRoutes } from "../navigation/stack";

/** In the order in which the sections appear. */
const SECTION_TITLES: Record<LoanStatus, string> = {
  overdue: "Running late",
  requested: "Waiting for an answer",
  approved: "Waiting for pickup",
  active: "On loan",
  returned: "Waiting for ratings",
  closed: "Past",
  unresolved: "Past",
  declined: "Past",
  cancelled: "Past",
};

function getNextHandoffDate(loan: Loan) {
  return loan.state === "active" ? loan.endDate : loan.startDate;
}

/** Each section's title, followed by its loans: past ones newest first, others soonest first. */
function createListItems(loans: Loan[], now: Date): (string | Loan)[] {
  const sections = groupBy(loans, (loan) => SECTION_TITLES[getLoanStatus(loan, now)]);
  return uniq(Object.values(SECTION_TITLES)).flatMap((title) => {
    const sectionLoans = sections[title];
    if (!sectionLoans) return [];
    const isPast = title === SECTION_TITLES.closed;
    return [title, ...(isPast ? sectionLoans : sortBy(sectionLoans, [getNextHandoffDate]))];
  });
}

function renderListItem({ item }: { item: string | Loan }) {
  if (typeof item !== "string") return <LoanRow loan={item} />;
  return (
    <Text role="heading" variant="heading" className="pt-4">
      {item}
    </Text>
  );
}

function NoRequests({ isIncoming }: { isIncoming: boolean }) {
  const navigation = useAppNavigation();
  return isIncoming ? (
    <EmptyState
      illustration="requests"
      title="No requests yet"
      message="When a neighbor asks to borrow one of your tools, it shows up here."
    >
      <Button label="Add a tool" onPress={() => navigation.navigate("ToolEditor")} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration="discover"
      title="Nothing borrowed yet"
      message="Find the tool you need nearby, and follow your request here."
    >
      <BrowseToolsButton />
    </EmptyState>
  );
}

export function RequestsScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, "Requests">) {
  const incomingCount = useAttentionCount("lender");
  const outgoingCount = useAttentionCount("borrower");
  const [initialDirection] = useState<"incoming" | "outgoing">(
    incomingCount === 0 && outgoingCount > 0 ? "outgoing" : "incoming",
  );
  const direction = route.params?.direction ?? initialDirection;
  const isIncoming = direction === "incoming";
  const now = useNow();
  const query = useRoleLoans(isIncoming ? "lender" : "borrower");
  const allUnsentRequests = useUnsentRequests();
  const unsentRequests = isIncoming ? [] : allUnsentRequests;

  return (
    <View className="flex-1 bg-background">
      <View className="gap-2 px-4 py-1">
        <Text role="heading" variant="title" className="py-1.5">
          Requests
        </Text>
        <SegmentedControl<typeof direction>
          options={[
            { value: "incoming", label: "Incoming", badgeCount: incomingCount },
            { value: "outgoing", label: "Outgoing", badgeCount: outgoingCount },
          ]}
          value={direction}
          onChange={(value) => navigation.setParams({ direction: value })}
        />
      </View>
      <QueryList
        key={direction}
        query={{ ...query, data: query.data && createListItems(query.data, now) }}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={renderListItem}
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
        ListHeaderComponent={
          <>
            {unsentRequests.map((request) => (
              <View key={request.item.id} className="pt-3">
                <UnsentRequestCard {...request} />
              </View>
            ))}
          </>
        }
        emptyState={unsentRequests.length > 0 ? <View /> : <NoRequests isIncoming={isIncoming} />}
      />
    </View>
  );
}
