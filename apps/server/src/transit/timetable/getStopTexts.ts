import type { StopTime } from '@taktline/core';
import { getString } from './stringTable';
import type { Timetable } from './Timetable';

type StopTexts = Pick<StopTime, 'stopId' | 'name' | 'platform'>;

/** Decoded on first use: one page of journeys names hundreds of stops. */
const textsByTimetable = new WeakMap<Timetable, (StopTexts | undefined)[]>();

export function getStopTexts(
  timetable: Timetable,
  stopIndex: number,
): StopTexts {
  const { stops, stations } = timetable;
  let texts = textsByTimetable.get(timetable);
  if (!texts) {
    texts = new Array(stops.lats.length);
    textsByTimetable.set(timetable, texts);
  }
  texts[stopIndex] ??= {
    stopId: getString(stops.ids, stopIndex),
    name: getString(stations.names, stops.stationIndexes[stopIndex]),
    platform: getString(stops.platformCodes, stopIndex) || null,
  };
  return texts[stopIndex];
}
