import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useState } from "react";

export function useIsNavigationReady(): boolean {
  const container = use(NavigationContainerRefContext);
  const [isReady, setIsReady] = useState(() => container?.isReady() ?? false);
  useEffect(() => container?.addListener("ready", () => setIsReady(true)), [container]);
  return isReady;
}
