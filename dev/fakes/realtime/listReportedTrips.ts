import { getInstanceKey } from '../../../apps/server/src/transit/realtime/getInstanceKey';
import { readPlannedTrip } from '../../../apps/server/src/transit/timetable/readTripInstance';
import {
  getLocalDay,
  getServiceDayOrigin,
  HOUR_SECONDS,
  isServiceActive,
} from '../../../apps/server/src/transit/timetable/serviceDays';
import { getString } from '../../../apps/server/src/transit/timetable/stringTable';
import type { Timetable } from '../../../apps/server/src/transit/timetable/Timetable';
import type { TripInstance } from '../../../apps/server/src/transit/timetable/TripInstance';
import { createRandom } from '../../demo-region/geography/random';
import type { FeedScenario } from './FeedScenario';

/** One city bus and the rural buses. */
const LINES_WITHOUT_REALTIME = /^(12|10\d)$/;
/** Trips that start within this time of now have predictions. */
const HORIZON_SECONDS = 1.5 * HOUR_SECONDS;
/** Each trip draws one entry. */
const SEEDED_DELAY_MINUTES = [
  0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 2, 2, 3, 4, 7,
];

export interface ReportedTrip {
  trip: TripInstance;
  /** Undefined for a trip without predictions. */
  delaySeconds?: number;
}

function listTripsNear(timetable: Timetable, time: number): TripInstance[] {
  const { calendar, timeZone, trips } = timetable;
  const today = getLocalDay(time, timeZone);
  return [today - 1, today, today + 1].flatMap(serviceDay => {
    const seconds = time - getServiceDayOrigin(serviceDay, timeZone);
    return [...trips.startSeconds.keys()]
      .filter(
        tripIndex =>
          Math.abs(trips.startSeconds[tripIndex] - seconds) <=
            HORIZON_SECONDS &&
          isServiceActive(
            calendar,
            trips.serviceIndexes[tripIndex],
            serviceDay,
          ),
      )
      .map(tripIndex => readPlannedTrip(timetable, tripIndex, serviceDay));
  });
}

/** A trip has the same delay on every day. */
function getSeededDelaySeconds(tripId: string): number {
  const getRandom = createRandom(`delay:${tripId}`);
  return (
    60 *
    SEEDED_DELAY_MINUTES[Math.floor(getRandom() * SEEDED_DELAY_MINUTES.length)]
  );
}

export function listReportedTrips(
  timetable: Timetable,
  scenario: FeedScenario,
  time: number,
): ReportedTrip[] {
  const reportedTrips = new Map<string, ReportedTrip>();
  for (const trip of scenario.hasSeededDelays
    ? listTripsNear(timetable, time)
    : []) {
    if (
      !LINES_WITHOUT_REALTIME.test(
        getString(timetable.lines.names, trip.lineIndex),
      )
    ) {
      reportedTrips.set(getInstanceKey(trip), {
        trip,
        delaySeconds: getSeededDelaySeconds(trip.tripId),
      });
    }
  }
  scenario.tripChanges.forEach((change, key) =>
    reportedTrips.set(key, { ...reportedTrips.get(key), ...change }),
  );
  return [...reportedTrips.values()];
}
