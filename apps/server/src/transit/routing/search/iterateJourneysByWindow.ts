import type { Network } from '../network/Network';
import { invertSign } from '../network/Sign';
import type { JourneySummary, RangeQuery } from './RangeQuery';
import { RangeSearch, type FoundJourney } from './RangeSearch';

/** These values, like the estimates below, affect speed only. */
const DURATION_TO_LOWER_BOUND_RATIO = 2;
const FIRST_WINDOW_HEADWAY_COUNT = 4;
const MIN_WINDOW_SECONDS = 300;
const MAX_EMPTY_WINDOW_COUNT = 3;

function invertSummary({
  startTime,
  endTime,
  round,
}: JourneySummary): JourneySummary {
  return { startTime: 0 - endTime, endTime: 0 - startTime, round };
}

/** Traces at once, because the search continues before the journey is yielded. */
function invertJourney(journey: FoundJourney): FoundJourney {
  const firstLeg = journey.traceLegs();
  return { ...invertSummary(journey), traceLegs: () => firstLeg };
}

/** Extrapolates from the non-empty `journeys`, which are all that end by `endTime`. */
function estimateWindowSeconds(
  journeys: JourneySummary[],
  endTime: number,
  expectedCount: number,
): number {
  const headwaySeconds =
    (endTime - journeys[0].endTime) / (journeys.length - 0.5);
  const missingCount = expectedCount - journeys.length;
  const expectedEndTime =
    journeys[journeys.length - 1].endTime + missingCount * headwaySeconds;
  return Math.max(
    expectedEndTime - endTime,
    headwaySeconds,
    MIN_WINDOW_SECONDS,
  );
}

/**
 * Yields the same journeys in the same order as a `RangeSearch` of `query`, but
 * searches in the other direction. That finds the latest journey first, so it
 * covers one window of end times after another. It stops after several empty
 * windows and returns the last end time covered.
 */
export function* iterateJourneysByWindow(
  network: Network,
  query: RangeQuery,
  expectedCount: number,
  headwaySeconds: number,
): Generator<FoundJourney, number> {
  const { minStartTime, minEndTime } = query;
  const earlierJourneys: JourneySummary[] = [];
  // On a later page, the best journeys of the earlier pages keep the windows from finding those again.
  if (minStartTime < minEndTime) {
    const earlierSearch = new RangeSearch(network, {
      ...query,
      maxEndTime: minEndTime - 1,
    });
    for (const journey of earlierSearch.iterateJourneys(
      minStartTime,
      minEndTime,
    )) {
      earlierJourneys.push(journey);
      yield journey;
    }
  }

  const search = new RangeSearch(network, {
    ...query,
    sign: invertSign(query.sign),
    sources: query.targets,
    targets: query.sources,
    maxEndTime: 0 - minStartTime,
  });
  const journeys: JourneySummary[] = [];
  const expectedFirstEndTime =
    minStartTime + DURATION_TO_LOWER_BOUND_RATIO * search.minDurationSeconds;
  let endTime = Math.max(minStartTime, minEndTime);
  let windowSeconds =
    Math.max(0, expectedFirstEndTime - endTime) +
    FIRST_WINDOW_HEADWAY_COUNT * headwaySeconds;
  let emptyWindowCount = 0;
  do {
    endTime = Math.min(endTime + windowSeconds, query.maxEndTime) | 0;
    const windowJourneys = Array.from(
      search.iterateJourneys(
        0 - endTime,
        0 - endTime,
        [...earlierJourneys, ...journeys].map(invertSummary),
      ),
      invertJourney,
    ).sort(
      (left, right) => left.endTime - right.endTime || left.round - right.round,
    );
    yield* windowJourneys;

    journeys.push(...windowJourneys);
    if (windowJourneys.length > 0) {
      windowSeconds = estimateWindowSeconds(journeys, endTime, expectedCount);
    } else {
      windowSeconds *= 2;
      emptyWindowCount++;
    }
  } while (
    emptyWindowCount < MAX_EMPTY_WINDOW_COUNT &&
    endTime < query.maxEndTime
  );
  return endTime;
}
