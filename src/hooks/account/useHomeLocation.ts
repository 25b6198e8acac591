import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import type { GeoPoint } from "@domain/common/geo";
import { formatZipArea, type ZipArea } from "@domain/members/home";

import { useCommand } from "../useCommand";

/** The zip area of a typed address, and the home pin within it. Another zip clears the pin. */
export function useHomeLocation(initialArea: ZipArea | null, initialPin: GeoPoint | null) {
  const { mutateAsync: fetchArea } = useCommand("locateAddress");
  const [area, setArea] = useState(initialArea);
  const [pin, setPin] = useState(initialPin);

  async function locateAddress(homeAddress: string) {
    const nextArea = await fetchArea({ homeAddress });
    if (area && area.zip !== nextArea.zip) setPin(null);
    setArea(nextArea);
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`Found ${formatZipArea(nextArea)}`);
  }

  return { area, pin, setPin, locateAddress };
}
