import { addNetworkStateListener } from "expo-network";

import type { NetworkMonitor } from "@/types/adapters";

export const network: NetworkMonitor = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected ?? true));
    return () => subscription.remove();
  },
};
