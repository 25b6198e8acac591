import { sumBy } from "es-toolkit";

import { createRandom as createFractionGenerator } from "../../bench/nearby/worlds";

/** A generator that makes the same choices for the same `seed`. */
export function createRandom(seed) {
  const drawFraction = createFractionGenerator(seed);
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    /** Both bounds are inclusive. */
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
    /** Draws one of `items` in proportion to its `weight`. */
    drawWeighted(items) {
      let remainingWeight = drawFraction() * sumBy(items, ({ weight }) => weight);
      return items.find(({ weight }) => (remainingWeight -= weight) < 0);
    },
  };
}
