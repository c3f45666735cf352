/** `[east, north]`. */
export type Point = readonly [number, number];

export function addScaledVector(
  origin: Point,
  vector: Point,
  factor: number,
): Point {
  return [origin[0] + vector[0] * factor, origin[1] + vector[1] * factor];
}

export function subtractPoints(to: Point, from: Point): Point {
  return addScaledVector(to, from, -1);
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function interpolatePoint(from: Point, to: Point, fraction: number) {
  return addScaledVector(from, subtractPoints(to, from), fraction);
}

/** Moves `origin` by `forward` toward `target`, and by `right` across that direction. */
export function offsetPoint(
  origin: Point,
  target: Point,
  forward: number,
  right: number,
): Point {
  const [east, north] = subtractPoints(target, origin);
  const length = getDistance(origin, target);
  return addScaledVector(
    addScaledVector(origin, [east, north], forward / length),
    [north, -east],
    right / length,
  );
}

export function getSegmentDistance(
  point: Point,
  from: Point,
  to: Point,
): number {
  const [east, north] = subtractPoints(to, from);
  const fraction =
    ((point[0] - from[0]) * east + (point[1] - from[1]) * north) /
    (east ** 2 + north ** 2);
  return getDistance(
    point,
    interpolatePoint(from, to, Math.min(1, Math.max(0, fraction))),
  );
}

export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}

/** Inserts points so that no step exceeds 1 on either axis. */
export function subdividePath(path: readonly Point[]): Point[] {
  const steps = listPairs(path).flatMap(([from, to]) => {
    const stepCount = Math.ceil(
      Math.max(...subtractPoints(to, from).map(Math.abs)),
    );
    return Array.from(
      { length: stepCount },
      (_, index) =>
        // Multiplying before dividing keeps integer coordinates exact.
        [
          from[0] + ((to[0] - from[0]) * (index + 1)) / stepCount,
          from[1] + ((to[1] - from[1]) * (index + 1)) / stepCount,
        ] as const,
    );
  });
  return [path[0], ...steps];
}

export function formatPointKey(point: Point): string {
  return `${point[0]},${point[1]}`;
}
