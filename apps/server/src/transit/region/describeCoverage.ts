import { getBounds, type Region } from '@taktline/core';
import { getPoint } from '../geometry/PointArrays';
import { getValidity } from '../snapshot/getValidity';
import type { Snapshot } from '../snapshot/Snapshot';
import { listModes } from '../timetable/modeMasks';

type Coverage = Pick<
  Region,
  'timeZone' | 'bounds' | 'center' | 'modes' | 'timetable'
>;

export function describeCoverage({ timetable, places }: Snapshot): Coverage {
  const { stations } = timetable;
  const servedStations = [...stations.lats.keys()].filter(
    index => stations.modeMasks[index] && !Number.isNaN(stations.lats[index]),
  );
  const busiestStation = servedStations.reduce((busiest, index) =>
    places.stationDailyDepartures[index] >
    places.stationDailyDepartures[busiest]
      ? index
      : busiest,
  );
  return {
    timeZone: timetable.timeZone,
    bounds: getBounds(servedStations.map(index => getPoint(stations, index))),
    center: getPoint(stations, busiestStation),
    modes: listModes(stations.modeMasks.reduce((union, mask) => union | mask)),
    timetable: getValidity(timetable),
  };
}
