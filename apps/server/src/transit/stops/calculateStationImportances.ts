import type { TransitMode } from '@taktline/core';
import type { Snapshot } from '../snapshot/Snapshot';
import { listModes } from '../timetable/modeMasks';

/** How many bus departures one departure of each mode counts as. */
const MODE_WEIGHTS: Record<TransitMode, number> = {
  bus: 1,
  cable: 2,
  ferry: 3,
  tram: 3,
  metro: 6,
  suburban: 10,
  regional: 10,
};

/** Returns a value from 0 to 1 per station: its weighted departures on a logarithmic scale. */
export function calculateStationImportances({
  timetable,
  places,
}: Snapshot): Float32Array {
  const weights = places.stationDailyDepartures.map(
    (departureCount, stationIndex) => {
      const modes = listModes(timetable.stations.modeMasks[stationIndex]);
      const modeWeight = Math.max(0, ...modes.map(mode => MODE_WEIGHTS[mode]));
      return Math.log1p(departureCount * modeWeight);
    },
  );
  const maxWeight = weights.reduce((max, weight) => Math.max(max, weight), 1);
  return weights.map(weight => weight / maxWeight);
}
