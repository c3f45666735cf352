import type { HttpServer } from '../http/HttpServer';
import type { ServerContext } from '../ServerContext';
import { registerRegionRoutes } from './region/registerRegionRoutes';
import { SnapshotHolder } from './snapshot/SnapshotHolder';
import { watchActiveSnapshot } from './snapshot/watchActiveSnapshot';

export async function registerTransit(
  app: HttpServer,
  context: ServerContext,
): Promise<{ getTimeZone(): string }> {
  const snapshots = new SnapshotHolder();
  registerRegionRoutes(app, context.region, snapshots, []);

  // Loads the first snapshot, so every `deriveState` call must precede it.
  await watchActiveSnapshot(app, context, snapshots);
  return { getTimeZone: () => snapshots.getSnapshot().timetable.timeZone };
}
