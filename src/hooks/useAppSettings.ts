import { useServices } from "@/context/ServicesContext";
import type { Settings } from "@/lib/settings";

export function useAppSettings(): Settings {
  return useServices().settings;
}
