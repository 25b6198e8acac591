import { Stack } from "../navigation/stack";

export type LoanRoutes = {
  RequestForm: { toolId: string };
  RequestDetail: { loanId: string };
};

export const loanScreens = <Stack.Group>{null}</Stack.Group>;
