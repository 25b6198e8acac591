import type { MapPinAppearance } from "@/types/adapters";

interface PinLayout {
  width: number;
  height: number;
  /** The spot that sits on the pin's coordinate, as fractions of `width` and `height`. */
  anchor: { x: number; y: number };
  zIndex: number;
}

const CENTER = { x: 0.5, y: 0.5 };
const TIP = { x: 0.5, y: 0.94 };
const SELECTED_Z_INDEX = 3;

export function getPinLayout(pin: MapPinAppearance): PinLayout {
  if (pin.kind === "you") return { width: 44, height: 44, anchor: CENTER, zIndex: 0 };
  if (pin.kind === "cluster") {
    return { width: 48, height: 48, anchor: CENTER, zIndex: pin.isSelected ? SELECTED_Z_INDEX : 2 };
  }
  return pin.kind === "tool" && pin.isSelected
    ? { width: 55, height: 65, anchor: TIP, zIndex: SELECTED_Z_INDEX }
    : { width: 44, height: 52, anchor: TIP, zIndex: 1 };
}
