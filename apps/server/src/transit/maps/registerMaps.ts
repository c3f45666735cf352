import type { Region } from '@taktline/core';
import type { HttpServer } from '../../http/HttpServer';
import type { ServerContext } from '../../ServerContext';
import type { SnapshotHolder } from '../snapshot/SnapshotHolder';
import { createTimetableFiles } from './createTimetableFiles';
import { loadOperatorMaps } from './loadOperatorMaps';
import { registerMapFileRoute } from './registerMapFileRoute';
import { registerStationPlanRoute } from './registerStationPlanRoute';

export type RegionMaps = Pick<Region, 'networkMaps' | 'linesUrl' | 'stopsUrl'>;

/** Returns a getter for the map fields of `/region`. */
export async function registerMaps(
  app: HttpServer,
  context: ServerContext,
  snapshots: SnapshotHolder,
): Promise<() => RegionMaps> {
  const operatorMaps = await loadOperatorMaps(context);
  const getTimetableFiles = snapshots.deriveState(createTimetableFiles);
  await registerMapFileRoute(app, operatorMaps, getTimetableFiles);
  registerStationPlanRoute(app, operatorMaps, snapshots);
  return () => ({
    networkMaps: operatorMaps.networkMaps,
    ...getTimetableFiles().urls,
  });
}
