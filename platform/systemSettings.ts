import { Linking } from "react-native";

import type { SystemSettings } from "@/types/adapters";

export const systemSettings: SystemSettings = { open: () => Linking.openSettings() };
