/** A radius, with the number of tools in its bounding box. */
export interface Extent {
  radiusKm: number;
  count: number;
}

interface ExtentRequest {
  /** The number of tools that the circle should hold. */
  circleCount: number;
  /** The extent to grow from, if any. */
  previous: Extent | undefined;
  initialRadiusKm: number;
  maxRadiusKm: number;
  measureExtent: (radiusKm: number, maxCount: number) => Promise<Extent>;
}

/** Firestore bills one read for each 1,000 entries that a count covers. */
const COUNT_BATCH_SIZE = 1000;
const MAX_PROBE_COUNT = 5;
const BOX_TO_CIRCLE_AREA = 4 / Math.PI;
const SPARE_COUNT = 4;
/** Gives the nearest 30 a box of at most 54 tools, which keeps Home within 120 documents. */
const MAX_TO_MIN_COUNT = 1.27;
/** Guarantees progress, whatever the counts are. */
const MIN_GROWTH_FACTOR = 1.1;
/** The growth of a radius whose count gives no density to extrapolate from. */
const JUMP_FACTOR = 8;

/** The numbers of tools in a box that is worth reading for the nearest `circleCount`. */
export function getBoxCountRange(circleCount: number, previousCount = 0) {
  const minCount = Math.max(circleCount * BOX_TO_CIRCLE_AREA, previousCount) + SPARE_COUNT;
  return { minCount, maxCount: Math.ceil(minCount * MAX_TO_MIN_COUNT) };
}

/**
 * Uses counts to find a radius whose circle probably holds a little over `circleCount` tools.
 * Where a pile makes the count jump, it returns the extents on both sides, the inner one first.
 * The choice affects only the cost of a search, never its result.
 */
export async function chooseExtents(request: ExtentRequest): Promise<Extent[]> {
  const { circleCount, previous, initialRadiusKm, maxRadiusKm, measureExtent } = request;
  const { minCount, maxCount } = getBoxCountRange(circleCount, previous?.count);
  const targetCount = (minCount + maxCount) / 2;
  const minRadiusKm = (previous?.radiusKm ?? 0) * MIN_GROWTH_FACTOR;

  const extrapolateRadius = ({ radiusKm, count }: Extent, smallerCount: number) =>
    radiusKm * (count > smallerCount ? Math.sqrt(targetCount / count) : JUMP_FACTOR);
  const probeRadius = async (radiusKm: number, upperRadiusKm: number) => {
    const allowedRadiusKm = Math.max(radiusKm, minRadiusKm);
    if (allowedRadiusKm >= upperRadiusKm) return undefined;
    const batchCount = Math.floor(maxCount / COUNT_BATCH_SIZE) + 1;
    return measureExtent(allowedRadiusKm, batchCount * COUNT_BATCH_SIZE);
  };

  let lower = previous ?? { radiusKm: 0, count: 0 };
  let [upper, probe] = await Promise.all([
    measureExtent(maxRadiusKm, maxCount + 1),
    probeRadius(previous ? extrapolateRadius(previous, 0) : initialRadiusKm, maxRadiusKm),
  ]);
  for (let probeCount = 1; probe; probeCount += 1) {
    const guessKm = extrapolateRadius(probe, lower.count);
    if (probe.count < minCount) lower = probe;
    else upper = probe;
    if (upper.count <= maxCount || probeCount === MAX_PROBE_COUNT) break;
    const isInBracket = guessKm > lower.radiusKm && guessKm < upper.radiusKm;
    const radiusKm = isInBracket ? guessKm : Math.sqrt(lower.radiusKm * upper.radiusKm);
    probe = await probeRadius(radiusKm, upper.radiusKm);
  }
  if (upper.count <= maxCount || lower === previous || lower.count < circleCount / 2)
    return [upper];
  return lower.count >= circleCount ? [lower] : [lower, upper];
}
