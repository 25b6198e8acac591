import type { NavigationAction, NavigationState, Router } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { z } from "zod";

const navigateActionSchema = z.object({
  type: z.literal("NAVIGATE"),
  payload: z.object({ name: z.string(), params: z.looseObject({}).optional() }),
});

/**
 * Makes `navigate` return to a screen that is in the stack with the same params, so that screens
 * that link to each other, such as a request and its chat, never stack copies of themselves.
 */
export function extendStackRouter<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const target = navigateActionSchema.safeParse(action).data?.payload;
      const openRoute = state.routes.find(
        ({ name, params }) => name === target?.name && isEqual({ ...params }, { ...target.params }),
      );
      // The params of "Tabs" name the tab last navigated to, not the one that is selected.
      return openRoute && openRoute.name !== "Tabs"
        ? router.getStateForRouteFocus(state, openRoute.key)
        : router.getStateForAction(state, action, options);
    },
  };
}
