import { DAY_SECONDS } from '../../timetable/serviceDays';
import type { RealtimeNetworks } from '../network/DayNetwork';
import type { Network } from '../network/Network';
import { FORWARD } from '../network/Sign';
import type { RoutingOptions } from '../RoutingOptions';
import { iterateJourneys } from '../search/iterateJourneys';
import type { TracedLeg } from '../search/JourneyTracer';
import type { JourneySummary, RangeQuery } from '../search/RangeQuery';
import type { FoundJourney } from '../search/RangeSearch';
import type { StopWalk } from '../search/SearchSpace';
import type { TransitLeg } from '../TransitLeg';
import {
  createKey,
  getMinEndTime,
  getMinStartTime,
  type PageRange,
} from './PageRange';
import { readTransitLegs } from './readTransitLegs';

const MAX_JOURNEY_SECONDS = DAY_SECONDS;
const CANCELLED_RANK = 0;

interface PageQuery {
  range: PageRange;
  accessWalks: StopWalk[];
  egressWalks: StopWalk[];
  options: RoutingOptions;
  pageSize: number;
  /** At most `SEARCH_HORIZON_SECONDS`. */
  horizonSeconds: number;
  maxDurationSeconds: number;
}

export interface Page {
  /** In the order of the range. */
  journeys: TransitLeg[][];
  remainingRange: PageRange;
}

interface PageEntry {
  key: number;
  endTime: number;
  firstLeg: TracedLeg | null;
}

function createRangeQuery({ baseTime }: Network, query: PageQuery): RangeQuery {
  const { range, accessWalks, egressWalks, options } = query;
  const { sign } = range;
  const minEndTime = getMinEndTime(range) - sign * baseTime;
  const maxDurationSeconds = Math.min(
    query.maxDurationSeconds,
    MAX_JOURNEY_SECONDS,
  );
  const minStartTime = Math.max(
    getMinStartTime(range) - sign * baseTime,
    minEndTime - maxDurationSeconds,
  );
  // `| 0` turns the differences of epoch times back into V8's small integers.
  return {
    sign,
    sources: sign === FORWARD ? accessWalks : egressWalks,
    targets: sign === FORWARD ? egressWalks : accessWalks,
    options,
    minStartTime: minStartTime | 0,
    minEndTime: minEndTime | 0,
    maxEndTime: (minEndTime + query.horizonSeconds) | 0,
    maxDurationSeconds: maxDurationSeconds | 0,
  };
}

/** Possible only where a transfer of 0 seconds leads back to a stop with the same time. */
function boardsRunTwice(firstLeg: TracedLeg | null): boolean {
  for (let leg = firstLeg; leg; leg = leg.next) {
    for (let later = leg.next; later; later = later.next) {
      if (
        later.boarding.routes === leg.boarding.routes &&
        later.boarding.run === leg.boarding.run
      ) {
        return true;
      }
    }
  }
  return false;
}

/** Returns no entry for a journey outside `range`. */
function createEntries(
  { baseTime }: Network,
  range: PageRange,
  journey: FoundJourney,
  rank: number,
): PageEntry[] {
  const signedBaseTime = range.sign * baseTime;
  const key = createKey(signedBaseTime + journey.endTime, rank);
  const oppositeKey = createKey(-signedBaseTime - journey.startTime, rank);
  if (
    key < (range.minKey ?? -Infinity) ||
    oppositeKey >= (range.oppositeEndKey ?? Infinity)
  ) {
    return [];
  }
  const firstLeg = journey.traceLegs();
  return boardsRunTwice(firstLeg)
    ? []
    : [{ key, endTime: journey.endTime, firstLeg }];
}

/** Finds the cancelled direct journeys that no running direct journey dominates. */
function findCancelledEntries(
  network: Network,
  { range, pageSize }: PageQuery,
  rangeQuery: RangeQuery,
  directJourneys: JourneySummary[],
): PageEntry[] {
  const entries: PageEntry[] = [];
  if (network.forward.layers.length === 0) {
    return entries;
  }
  const options = { ...rangeQuery.options, maxChanges: 0 };
  for (const journey of iterateJourneys(
    network,
    { ...rangeQuery, options },
    pageSize,
  )) {
    const isDominated = directJourneys.some(
      ({ startTime, endTime }) =>
        startTime >= journey.startTime && endTime <= journey.endTime,
    );
    if (
      !isDominated &&
      entries.push(
        ...createEntries(network, range, journey, CANCELLED_RANK),
      ) === pageSize
    ) {
      break;
    }
  }
  return entries;
}

export function findPage(
  { overlay, running, cancelled }: RealtimeNetworks,
  query: PageQuery,
): Page {
  const { range, pageSize } = query;
  const rangeQuery = createRangeQuery(running, query);
  const runningEntries: PageEntry[] = [];
  const directJourneys: JourneySummary[] = [];
  for (const journey of iterateJourneys(running, rangeQuery, pageSize)) {
    if (journey.round === 1) {
      directJourneys.push(journey);
    }
    if (
      runningEntries.push(
        ...createEntries(running, range, journey, journey.round),
      ) === pageSize
    ) {
      break;
    }
  }
  const maxEndTime =
    runningEntries.at(pageSize - 1)?.endTime ?? rangeQuery.maxEndTime;
  const entries = findCancelledEntries(
    cancelled,
    query,
    { ...rangeQuery, maxEndTime },
    directJourneys,
  )
    .concat(runningEntries)
    .sort((left, right) => left.key - right.key)
    .slice(0, pageSize);
  // However many journeys are cancelled, the page holds the best one that runs.
  if (runningEntries.length > 0 && !entries.includes(runningEntries[0])) {
    entries[pageSize - 1] = runningEntries[0];
  }
  const minKey =
    entries.length === pageSize
      ? entries[pageSize - 1].key + 1
      : createKey(getMinEndTime(range) + query.horizonSeconds + 1, 0);
  return {
    journeys: entries.map(entry =>
      readTransitLegs(running.forward.timetable, overlay, entry.firstLeg),
    ),
    remainingRange: { ...range, minKey },
  };
}
