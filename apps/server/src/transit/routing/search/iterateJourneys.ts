import { HOUR_SECONDS } from '../../timetable/serviceDays';
import type { Network } from '../network/Network';
import { selectDirected } from '../network/Sign';
import { countEvents, findNextStartTime } from './eventTimes';
import { iterateJourneysByWindow } from './iterateJourneysByWindow';
import type { RangeQuery } from './RangeQuery';
import { RangeSearch, type FoundJourney } from './RangeSearch';
import { SearchSpace, type StopWalk } from './SearchSpace';

const SAMPLE_SECONDS = 3 * HOUR_SECONDS;
/** Windows repeat some work, so they need the sources to have this many times less service. */
const MIN_SERVICE_RATIO = 1.3;

/**
 * Yields the journeys of `query` as `RangeSearch.iterateJourneys` does. Lower
 * bounds ignore waiting, so a search prunes far more if it meets the long waits
 * first: it runs from the endpoint with less service. `expectedCount` affects speed only.
 */
export function* iterateJourneys(
  network: Network,
  unfilteredQuery: RangeQuery,
  expectedCount: number,
): Generator<FoundJourney> {
  const { sign, options, minStartTime, minEndTime, maxEndTime } =
    unfilteredQuery;
  const space = new SearchSpace(selectDirected(network, sign), options);
  const isUsable = (walk: StopWalk) => space.isStopUsable(walk.stopIndex);
  const sources = unfilteredQuery.sources.filter(isUsable);
  const targets = unfilteredQuery.targets.filter(isUsable);
  const startTime = findNextStartTime(space, sources, minStartTime);
  if (startTime > maxEndTime || targets.length === 0) {
    return;
  }
  const query = {
    ...unfilteredQuery,
    sources,
    targets,
    minStartTime: startTime,
  };

  const sampleEndTime = Math.max(startTime, minEndTime) + SAMPLE_SECONDS;
  const sampleStartTime = sampleEndTime - SAMPLE_SECONDS;
  const boardings = countEvents(
    space,
    'boarding',
    sources,
    sampleStartTime,
    sampleEndTime,
  );
  const alightings = countEvents(
    space,
    'alighting',
    targets,
    sampleStartTime,
    sampleEndTime,
  );
  const coveredEndTime =
    MIN_SERVICE_RATIO * boardings.totalCount < alightings.totalCount
      ? yield* iterateJourneysByWindow(
          network,
          query,
          expectedCount,
          SAMPLE_SECONDS / Math.max(1, boardings.maxStopCount),
        )
      : -Infinity;
  if (coveredEndTime < maxEndTime) {
    const search = new RangeSearch(network, query);
    for (const journey of search.iterateJourneys(
      startTime,
      Math.max(minEndTime, coveredEndTime + 1),
    )) {
      if (journey.endTime > coveredEndTime) {
        yield journey;
      }
    }
  }
}
