import type { NavigationContainerRefWithCurrent } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { linking } from "./linking";
import type { RootRoutes } from "./stack";

type LinkState = ReturnType<typeof linking.getStateFromPath>;

const VISITOR_ROUTE_NAMES = ["SignIn", "SignUp"];

/** The first route of every link's state is `Tabs`, which opens after sign-in anyway. */
function opensMemberScreen(state: LinkState): boolean {
  const route = state?.routes[1];
  return route !== undefined && !VISITOR_ROUTE_NAMES.includes(route.name);
}

/** `linking`, with a link to a members' screen held back until `isMember` becomes true. */
export function useDeferredLinking(
  navigationRef: NavigationContainerRefWithCurrent<RootRoutes>,
  isMember: boolean,
): typeof linking {
  const deferredStateRef = useRef<LinkState>(undefined);

  // React Navigation's own "lastUnhandled" behavior opens the screen without the tabs beneath it.
  useEffect(() => {
    const state = deferredStateRef.current;
    if (!isMember || !state) return;
    deferredStateRef.current = undefined;
    navigationRef.resetRoot(state);
  }, [isMember, navigationRef]);

  return {
    ...linking,
    getStateFromPath(path, options) {
      const state = linking.getStateFromPath(path, options);
      if (isMember || !opensMemberScreen(state)) return state;
      deferredStateRef.current = state;
      return undefined;
    },
  };
}
