import type { ToolCategory, ToolCondition, ToolStatus } from "./tool";

export const CATEGORY_LABELS: Record<ToolCategory, string> = {
  power: "Power",
  hand: "Hand",
  garden: "Garden",
  ladder: "Ladder",
  cleaning: "Cleaning",
  automotive: "Automotive",
  other: "Other",
};

export const CONDITION_LABELS: Record<ToolCondition, string> = {
  new: "New",
  good: "Good",
  worn: "Worn",
};

export const STATUS_LABELS: Record<ToolStatus, string> = {
  available: "Available",
  onLoan: "On loan",
  paused: "Paused",
};
