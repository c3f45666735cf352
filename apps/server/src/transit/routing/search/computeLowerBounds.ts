import { UNREACHABLE } from '../getTransferSeconds';
import type { DirectedNetwork } from '../network/Network';
import type { RangeQuery } from './RangeQuery';

/** Stations are visited in buckets of this width, which is faster than a heap's exact order. */
const BUCKET_SECONDS = 128;

/**
 * Fills `secondsByStop` with lower bounds of the travel time from the query's
 * sources (delta-stepping, without waiting). Returns the bound for the targets.
 */
export function computeLowerBounds(
  { timetable, stationGraphs, memory }: DirectedNetwork,
  { sources, targets }: RangeQuery,
  secondsByStop: Int32Array,
): number {
  const { stationIndexes } = timetable.stops;
  const secondsByStation = memory.stationSeconds.fill(UNREACHABLE);
  /** Each bucket holds pairs of station and seconds. */
  const buckets: number[][] = [];
  function relaxStation(station: number, seconds: number): void {
    if (seconds < secondsByStation[station]) {
      secondsByStation[station] = seconds;
      (buckets[(seconds / BUCKET_SECONDS) | 0] ??= []).push(station, seconds);
    }
  }

  for (const { stopIndex, seconds } of sources) {
    relaxStation(stationIndexes[stopIndex], seconds);
  }
  const nearestTarget = targets.reduce((nearest, target) =>
    target.seconds < nearest.seconds ? target : nearest,
  );
  const targetStation = stationIndexes[nearestTarget.stopIndex];
  let radiusSeconds = UNREACHABLE;
  for (
    let bucketIndex = 0;
    bucketIndex < buckets.length &&
    bucketIndex * BUCKET_SECONDS < radiusSeconds;
    bucketIndex++
  ) {
    const bucket = buckets[bucketIndex] ?? [];
    for (let index = 0; index < bucket.length; index += 2) {
      const station = bucket[index];
      const stationSeconds = bucket[index + 1];
      if (stationSeconds > secondsByStation[station]) {
        continue;
      }
      if (station === targetStation) {
        // Beyond the target, an exact bound prunes no better.
        radiusSeconds = stationSeconds;
      }
      for (let layer = 0; layer < stationGraphs.length; layer++) {
        const { offsets, targets: neighbors, seconds } = stationGraphs[layer];
        const endEdge = offsets[station + 1];
        for (let edge = offsets[station]; edge < endEdge; edge++) {
          relaxStation(neighbors[edge], stationSeconds + seconds[edge]);
        }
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
