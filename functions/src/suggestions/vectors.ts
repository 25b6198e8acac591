export type Vector = ArrayLike<number>;

// The loops cast their elements, since a `?? 0` fallback makes training several times slower.

export function getDotProduct(first: Vector, second: Vector): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] as number) * (second[index] as number);
  }
  return sum;
}

/** Adds `scale * vector` to `target`, in place. */
export function addScaledVector(target: Float64Array, vector: Vector, scale: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] as number) + scale * (vector[index] as number);
  }
}

export function getMeanVector(vectors: readonly Vector[]): Vector {
  const mean = new Float64Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) addScaledVector(mean, vector, 1 / vectors.length);
  return mean;
}

/** Returns the unit vector that points from `origin` to `point`. */
export function getDirection(origin: Vector, point: Vector): Vector {
  const offset = new Float64Array(point);
  addScaledVector(offset, origin, -1);
  const length = Math.sqrt(getDotProduct(offset, offset));
  return offset.map((value) => value / length);
}
