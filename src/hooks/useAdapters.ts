import { useServices } from "@/context/ServicesContext";
import type { Adapters } from "@/types/adapters";

export function useAdapters(): Adapters {
  return useServices().adapters;
}
