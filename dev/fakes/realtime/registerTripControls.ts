import * as v from 'valibot';
import { ApiError } from '../../../apps/server/src/http/ApiError';
import type { HttpServer } from '../../../apps/server/src/http/HttpServer';
import {
  GtfsIdSchema,
  ServiceDateParameterSchema,
} from '../../../apps/server/src/transit/querySchemas';
import { getStationIndex } from '../../../apps/server/src/transit/stops/getStationIndex';
import { EMPTY_OVERLAY } from '../../../apps/server/src/transit/timetable/createRealtimeOverlay';
import { findTripInstances } from '../../../apps/server/src/transit/timetable/findTripInstances';
import { getIndexList } from '../../../apps/server/src/transit/timetable/indexLists';
import { getString } from '../../../apps/server/src/transit/timetable/stringTable';
import type { Timetable } from '../../../apps/server/src/transit/timetable/Timetable';
import { getOrAddTripChange, type FeedScenario } from './FeedScenario';

const TripSchema = v.object({
  tripId: GtfsIdSchema,
  serviceDate: ServiceDateParameterSchema,
});
const TripStopSchema = v.object({
  ...TripSchema.entries,
  stopId: GtfsIdSchema,
});
const DelaySchema = v.object({
  ...TripSchema.entries,
  delayMinutes: v.pipe(v.number(), v.minValue(-60), v.maxValue(720)),
});

/** Prefers a platform of the same kind: tracks have numbers and bus bays have letters. */
function findOtherPlatform(
  { stations, stops }: Timetable,
  stopIndex: number,
): number | undefined {
  const isTrack = (index: number) =>
    /^\d/.test(getString(stops.platformCodes, index));
  const platforms = getIndexList(
    stations.platforms,
    stops.stationIndexes[stopIndex],
  ).filter(index => index !== stopIndex);
  return (
    platforms.find(index => isTrack(index) === isTrack(stopIndex)) ??
    platforms.at(0)
  );
}

export function registerTripControls(
  fakeServer: HttpServer,
  scenario: FeedScenario,
  getTimetable: () => Timetable,
): void {
  function getTripChange({
    tripId,
    serviceDate,
  }: v.InferOutput<typeof TripSchema>) {
    const [trip] = findTripInstances(
      getTimetable(),
      EMPTY_OVERLAY,
      tripId,
      serviceDate,
    );
    if (!trip) {
      throw new ApiError(
        404,
        'trip_not_found',
        `tripId "${tripId}" does not run on serviceDate`,
      );
    }
    return getOrAddTripChange(scenario, trip);
  }

  function getStopTime(body: v.InferOutput<typeof TripStopSchema>) {
    const timetable = getTimetable();
    const stationIndex = getStationIndex(timetable, body.stopId);
    const stopTime = getTripChange(body).trip.stopTimes.find(
      ({ stopIndex }) =>
        timetable.stops.stationIndexes[stopIndex] === stationIndex,
    );
    if (!stopTime) {
      throw new ApiError(
        404,
        'stop_not_found',
        `tripId "${body.tripId}" does not serve stopId "${body.stopId}"`,
      );
    }
    return stopTime;
  }

  fakeServer.post(
    '/realtime/delay',
    { schema: { body: DelaySchema } },
    ({ body }) => {
      getTripChange(body).delaySeconds = Math.round(60 * body.delayMinutes);
      return {};
    },
  );
  fakeServer.post(
    '/realtime/cancel',
    { schema: { body: TripSchema } },
    ({ body }) => {
      getTripChange(body).trip.status = 'cancelled';
      return {};
    },
  );
  fakeServer.post(
    '/realtime/skip-stop',
    { schema: { body: TripStopSchema } },
    ({ body }) => {
      getStopTime(body).isSkipped = true;
      return {};
    },
  );
  fakeServer.post(
    '/realtime/change-platform',
    { schema: { body: TripStopSchema } },
    ({ body }) => {
      const stopTime = getStopTime(body);
      const platformIndex = findOtherPlatform(
        getTimetable(),
        stopTime.plannedStopIndex,
      );
      if (platformIndex === undefined) {
        throw new ApiError(
          409,
          'single_platform',
          `The station of stopId "${body.stopId}" has no other platform`,
        );
      }
      stopTime.stopIndex = platformIndex;
      return {
        platform: getString(getTimetable().stops.platformCodes, platformIndex),
      };
    },
  );
}
