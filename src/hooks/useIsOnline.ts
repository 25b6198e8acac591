import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOnline);
}
