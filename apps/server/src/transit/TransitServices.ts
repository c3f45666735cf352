import type { Clock } from '../clock';
import type { Realtime } from './realtime/registerRealtime';
import type { SnapshotHolder } from './snapshot/SnapshotHolder';

/** What a transit request reads. None of it queries the database. */
export interface TransitServices {
  clock: Clock;
  realtime: Realtime;
  snapshots: SnapshotHolder;
}
