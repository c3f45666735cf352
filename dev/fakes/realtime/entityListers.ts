import type { FeedEntity } from '../../../apps/server/src/transit/realtime/feedTypes';
import type { Timetable } from '../../../apps/server/src/transit/timetable/Timetable';
import { createSeededAlerts } from './createSeededAlerts';
import {
  createTripUpdateEntity,
  createVehicleEntities,
} from './createTripEntities';
import type { FeedScenario } from './FeedScenario';
import { listReportedTrips } from './listReportedTrips';

type EntityLister = (
  timetable: Timetable,
  scenario: FeedScenario,
  time: number,
) => FeedEntity[];

export const ENTITY_LISTERS: Record<string, EntityLister> = {
  tripUpdates: (timetable, scenario, time) =>
    listReportedTrips(timetable, scenario, time).map(trip =>
      createTripUpdateEntity(timetable, trip),
    ),
  vehiclePositions: (timetable, scenario, time) =>
    listReportedTrips(timetable, scenario, time).flatMap(trip =>
      createVehicleEntities(timetable, trip, time),
    ),
  alerts: ({ timeZone }, { alerts, hasSeededAlerts }, time) =>
    hasSeededAlerts
      ? [...createSeededAlerts(time, timeZone), ...alerts]
      : alerts,
};
