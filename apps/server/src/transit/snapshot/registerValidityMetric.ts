import { countDaysBetween, getLocalTime } from '@taktline/core';
import { Gauge } from 'prom-client';
import type { ServerContext } from '../../ServerContext';
import { getValidity } from './getValidity';
import type { SnapshotHolder } from './SnapshotHolder';

export function registerValidityMetric(
  { clock, metrics }: ServerContext,
  snapshots: SnapshotHolder,
): void {
  metrics.registerMetric(
    new Gauge({
      name: 'taktline_timetable_days_left',
      help: 'Service dates left in the active timetable, today included',
      registers: [],
      collect() {
        if (snapshots.hasSnapshot()) {
          const { timetable } = snapshots.getSnapshot();
          const { date } = getLocalTime(clock.getTimeMs(), timetable.timeZone);
          this.set(
            Math.max(
              0,
              countDaysBetween(date, getValidity(timetable).validTo) + 1,
            ),
          );
        }
      },
    }),
  );
}
