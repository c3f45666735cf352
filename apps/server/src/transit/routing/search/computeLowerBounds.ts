import FlatQueue from 'flatqueue';
import { UNREACHABLE } from '../getTransferSeconds';
import type { DirectedNetwork } from '../network/Network';
import type { RangeQuery } from './RangeQuery';

/** For stations this much farther than the target, an exact bound prunes no better. */
const RADIUS_MARGIN_SECONDS = 300;

const queue = new FlatQueue<number>();

/**
 * Fills `secondsByStop` with lower bounds of the travel time from the query's
 * sources (Dijkstra's algorithm, without waiting). Returns the bound for the targets.
 */
export function computeLowerBounds(
  { timetable, stationGraphs, memory }: DirectedNetwork,
  { sources, targets }: RangeQuery,
  secondsByStop: Int32Array,
): number {
  const { stationIndexes } = timetable.stops;
  const secondsByStation = memory.stationSeconds.fill(UNREACHABLE);
  function relaxStation(station: number, seconds: number): void {
    if (seconds < secondsByStation[station]) {
      secondsByStation[station] = seconds;
      queue.push(station, seconds);
    }
  }
  queue.clear();
  for (const { stopIndex, seconds } of sources) {
    relaxStation(stationIndexes[stopIndex], seconds);
  }
  const nearestTarget = targets.reduce((nearest, target) =>
    target.seconds < nearest.seconds ? target : nearest,
  );
  const targetStation = stationIndexes[nearestTarget.stopIndex];
  let radiusSeconds = UNREACHABLE;
  while (queue.length > 0 && queue.peekValue()! < radiusSeconds) {
    const stationSeconds = queue.peekValue()!;
    const station = queue.pop()!;
    if (stationSeconds > secondsByStation[station]) {
      continue;
    }
    if (station === targetStation) {
      radiusSeconds = stationSeconds + RADIUS_MARGIN_SECONDS;
    }
    for (let layer = 0; layer < stationGraphs.length; layer++) {
      const { offsets, targets: neighbors, seconds } = stationGraphs[layer];
      const endEdge = offsets[station + 1];
      for (let edge = offsets[station]; edge < endEdge; edge++) {
        relaxStation(neighbors[edge], stationSeconds + seconds[edge]);
      }
    }
  }
  for (let stop = 0; stop < stationIndexes.length; stop++) {
    secondsByStop[stop] = Math.min(
      secondsByStation[stationIndexes[stop]],
      radiusSeconds,
    );
  }
  return Math.min(
    ...targets.map(
      ({ stopIndex, seconds }) => secondsByStop[stopIndex] + seconds,
    ),
  );
}
