export type Vector3 = { x: number; y: number; z: number };

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Returns the cross product, which is perpendicular to both vectors. */
export function getNormalVector(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function getVectorLength(vector: Vector3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function normalizeVector(vector: Vector3): Vector3 {
  const length = getVectorLength(vector);
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}
