/** Rounds to about one meter. Further digits of a 32-bit float are noise. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}
