import { View } from "react-native";

import { formatDateRange } from "@domain/common/dates";

import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { useOpenLoansForTool } from "@/hooks/loans/useLoans";

import { useAppNavigation } from "../../navigation/stack";

export function OpenLoanLinks({ toolId }: { toolId: string }) {
  const navigation = useAppNavigation();
  const { data: loans = [] } = useOpenLoansForTool(toolId);

  return loans.map((loan) => (
    <View key={loan.id} className="rounded-2xl bg-info-soft pl-1.5 pr-3">
      <ListRow
        title={loan.state === "requested" ? "View your request" : "View your loan"}
        subtitle={formatDateRange(loan)}
        leading={<IconCircle icon="swap-horizontal" tone="info" />}
        onPress={() => navigation.navigate("RequestDetail", { loanId: loan.id })}
      />
    </View>
  ));
}
