import { round } from "es-toolkit";

import { formatCount } from "@domain/common/text";

/** One decimal place, with halves rounded up: `toFixed` alone shows 4.35 as 4.3. */
export function formatRating(average: number): string {
  return round(average, 1).toFixed(1);
}

export function formatRatingSummary(average: number, count: number): string {
  if (count === 0) return "No ratings yet";
  return `${formatRating(average)} stars, ${formatCount(count, "review")}`;
}
