import type { Snapshot } from '../snapshot/Snapshot';

export function listServedStations({ timetable }: Snapshot): number[] {
  const { modeMasks } = timetable.stations;
  return [...modeMasks.keys()].filter(index => modeMasks[index] !== 0);
}
