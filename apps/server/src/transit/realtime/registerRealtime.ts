import type { ServerContext } from '../../ServerContext';
import type { Snapshot } from '../snapshot/Snapshot';
import type { SnapshotHolder } from '../snapshot/SnapshotHolder';
import type { RealtimeState } from './RealtimeState';
import { registerRealtimeMetrics } from './registerRealtimeMetrics';
import { startRealtimeService } from './startRealtimeService';

export interface Realtime {
  /** Synchronous and free of I/O. `snapshot` defaults to the active one. */
  getState(snapshot?: Snapshot): RealtimeState;
  /** Reads every source now, and resolves when requests see the result. */
  pollSources(): Promise<unknown>;
}

/** Realtime data refers to rows of one timetable, so each snapshot gets its own service. */
export function registerRealtime(
  context: ServerContext,
  snapshots: SnapshotHolder,
): Realtime {
  const getService = snapshots.deriveState(
    ({ timetable }) => startRealtimeService(context, timetable),
    service => service.stopService(),
  );
  registerRealtimeMetrics(context, () =>
    snapshots.hasSnapshot() ? getService().subscriptions : [],
  );
  return {
    getState: snapshot => getService(snapshot).getState(),
    pollSources: () => getService().pollSources(),
  };
}
