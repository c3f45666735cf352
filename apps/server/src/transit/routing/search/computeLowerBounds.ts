import FlatQueue from 'flatqueue';
import type { DirectedNetwork } from '../network/Network';
import type { StopWalk } from './SearchSpace';

const queue = new FlatQueue<number>();

/**
 * Fills `secondsByStation` with the travel time from `sources` if nobody ever
 * waited, capped at `maxSeconds` (Dijkstra's algorithm).
 */
export function computeLowerBounds(
  { timetable, stationGraphs }: DirectedNetwork,
  sources: StopWalk[],
  maxSeconds: number,
  secondsByStation: Int32Array,
): void {
  function relaxStation(station: number, seconds: number): void {
    if (seconds < secondsByStation[station]) {
      secondsByStation[station] = seconds;
      queue.push(station, seconds);
    }
  }
  secondsByStation.fill(maxSeconds);
  for (const { stopIndex, seconds } of sources) {
    relaxStation(timetable.stops.stationIndexes[stopIndex], seconds);
  }
  while (queue.length > 0) {
    const stationSeconds = queue.peekValue()!;
    const station = queue.pop()!;
    if (stationSeconds > secondsByStation[station]) {
      continue;
    }
    for (const { offsets, targets, seconds } of stationGraphs) {
      for (let edge = offsets[station]; edge < offsets[station + 1]; edge++) {
        relaxStation(targets[edge], stationSeconds + seconds[edge]);
      }
    }
  }
}
