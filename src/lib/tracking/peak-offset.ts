/**
 * Returns the sub-sample position of a gradient peak, from -0.5 to 0.5, as the vertex of the
 * parabola through three magnitudes. The arguments are squared magnitudes.
 */
export function getPeakOffset(before: number, peak: number, after: number): number {
  const rise = Math.sqrt(peak) - Math.sqrt(before);
  const fall = Math.sqrt(peak) - Math.sqrt(after);
  return (rise - fall) / (2 * (rise + fall));
}
