import type { NavigationContainerRefWithCurrent } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { linking } from "./linking";
import type { RootRoutes } from "./stack";

type LinkState = ReturnType<typeof linking.getStateFromPath>;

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
    const routeNames = navigationRef.getRootState()?.routeNames ?? [];
    if (state.routes.every(({ name }) => routeNames.includes(name))) navigationRef.resetRoot(state);
  }, [isMember, navigationRef]);

  return {
    ...linking,
    getStateFromPath(path, options) {
      const state = linking.getStateFromPath(path, options);
      const isAboveTabs = state !== undefined && state.routes.length > 1;
      if (!isMember && isAboveTabs) deferredStateRef.current = state;
      return state;
    },
  };
}
