import type { DateRange } from "@domain/common/dates";

import type { HandoffTarget } from "@/types/handoff";

import { Stack } from "../navigation/stack";
import { HandoffScreen } from "./handoff";
import { RateScreen } from "./rate";
import { RequestDetailScreen } from "./request-detail";
import { RequestFormScreen } from "./request-form";

export type LoanRoutes = {
  RequestForm: {
    toolId: string;
    initialValues?: DateRange & { message: string };
    /** The rejected outbox item that this request replaces. */
    replacedItemId?: string;
  };
  RequestDetail: { loanId: string };
  Handoff: HandoffTarget;
  Rate: { loanId: string };
};

export const loanScreens = (
  <Stack.Group>
    <Stack.Screen
      name="RequestForm"
      component={RequestFormScreen}
      options={{ title: "Ask to borrow" }}
    />
    <Stack.Screen
      name="RequestDetail"
      component={RequestDetailScreen}
      options={{ title: "Request" }}
    />
    <Stack.Screen
      name="Handoff"
      component={HandoffScreen}
      options={({ route: { params } }) => ({
        title: params.mode === "record" ? `Record ${params.stage}` : "Note a problem",
      })}
    />
    <Stack.Screen name="Rate" component={RateScreen} options={{ title: "Rate" }} />
  </Stack.Group>
);
