import type { HttpServer } from '../http/HttpServer';
import type { ServerContext } from '../ServerContext';
import { registerAlertRoutes } from './alerts/registerAlertRoutes';
import { registerDepartureRoutes } from './departures/registerDepartureRoutes';
import { registerJourneyRoutes } from './journeys/http/registerJourneyRoutes';
import { registerMaps } from './maps/registerMaps';
import { registerPlaceRoutes } from './places/registerPlaceRoutes';
import { registerRealtime } from './realtime/registerRealtime';
import { registerRegionRoutes } from './region/registerRegionRoutes';
import { SnapshotHolder } from './snapshot/SnapshotHolder';
import { watchActiveSnapshot } from './snapshot/watchActiveSnapshot';
import { registerStopRoutes } from './stops/registerStopRoutes';
import type { TransitServices } from './TransitServices';
import { registerTripRoutes } from './trips/registerTripRoutes';

export async function registerTransit(
  app: HttpServer,
  context: ServerContext,
): Promise<TransitServices> {
  const snapshots = new SnapshotHolder();
  const realtime = registerRealtime(context, snapshots);
  const services = { clock: context.clock, realtime, snapshots };
  registerPlaceRoutes(app, snapshots);
  registerStopRoutes(app, snapshots);
  registerJourneyRoutes(app, context, services);
  registerDepartureRoutes(app, services);
  registerTripRoutes(app, services);
  registerAlertRoutes(app, services);
  const getRegionMaps = await registerMaps(app, context, snapshots);
  registerRegionRoutes(app, context.region, snapshots, getRegionMaps);

  // Loads the first snapshot, so every `deriveState` call must precede it.
  await watchActiveSnapshot(app, context, snapshots);
  return services;
}
