import { TRANSIT_MODES } from '@taktline/core';
import { DEFAULT_WALK_SPEED, MAX_CHANGES } from '../routing/RoutingOptions';
import { getStopTexts } from '../timetable/getStopTexts';
import { createModeMask } from '../timetable/modeMasks';
import type { Timetable } from '../timetable/Timetable';
import type { JourneyQuery } from './JourneyQuery';

const MAX_QUERY_COUNT = 150;
const MAX_DURATION_MS = 600;
/** Primes, which spread the pairs of stops over the network. */
const STOP_STRIDES = [7919, 104_729];
const OPTIONS = {
  walkSpeed: DEFAULT_WALK_SPEED,
  extraTransferSeconds: 0,
  maxChanges: MAX_CHANGES,
  stepFree: false,
  modeMask: createModeMask(TRANSIT_MODES),
};

/** Queries whose results are discarded. They make V8 compile a new worker's code before a rider waits for it. */
export function* iterateWarmUpQueries(
  timetable: Timetable,
  time: number,
): Generator<JourneyQuery> {
  const stopIndexes = timetable.patterns.stops.values;
  const queryCount = Math.min(
    MAX_QUERY_COUNT,
    timetable.patterns.lineIndexes.length,
  );
  const deadlineMs = performance.now() + MAX_DURATION_MS;
  for (
    let index = 1;
    index <= queryCount && performance.now() < deadlineMs;
    index++
  ) {
    const [from, to] = STOP_STRIDES.map(
      stride =>
        getStopTexts(
          timetable,
          stopIndexes[(index * stride) % stopIndexes.length],
        ).stopId,
    );
    yield {
      from,
      to,
      time,
      arriveBy: false,
      lastConnection: false,
      cursor: undefined,
      options: OPTIONS,
    };
  }
}
