import {
  TRANSIT_MODES,
  type DeparturesResponse,
  type Line,
} from '@taktline/core';
import { compareNaturally } from '../compareNaturally';
import type { RealtimeState } from '../realtime/RealtimeState';
import { createLineRecord } from '../timetable/apiRecords';
import { getIndexList } from '../timetable/indexLists';
import { isStopClosed } from '../timetable/isStopClosed';
import { DAY_SECONDS, HOUR_SECONDS } from '../timetable/serviceDays';
import type { DepartureIndex } from './createDepartureIndex';
import { createDepartureRecord } from './createDepartureRecord';
import type { DepartureEvent } from './DepartureEvent';
import { listOverlayEvents } from './listOverlayEvents';
import { listPlannedEvents } from './listPlannedEvents';

const MAX_DEPARTURE_COUNT = 20;
const WINDOW_SECONDS = 2 * HOUR_SECONDS;
const NEXT_DEPARTURE_DAY_COUNT = 8;

interface DepartureQuery {
  stationIndex: number;
  /** Epoch seconds. */
  time: number;
  lineIndex?: number;
}

function listStationLines(
  { timetable, patternStops, patternIndexes }: DepartureIndex,
  stationIndex: number,
): Line[] {
  const lineIndexes = getIndexList(patternStops, stationIndex).map(
    patternStop => timetable.patterns.lineIndexes[patternIndexes[patternStop]],
  );
  return [...new Set(lineIndexes)]
    .map(lineIndex => createLineRecord(timetable, lineIndex))
    .sort(
      (left, right) =>
        TRANSIT_MODES.indexOf(right.mode) - TRANSIT_MODES.indexOf(left.mode) ||
        compareNaturally(left.line, right.line),
    );
}

export function findDepartures(
  index: DepartureIndex,
  realtime: RealtimeState,
  { stationIndex, time, lineIndex }: DepartureQuery,
): DeparturesResponse {
  const { timetable } = index;
  const { overlay, overlayDepartures } = realtime;

  function listEvents(
    startTime: number,
    durationSeconds: number,
  ): DepartureEvent[] {
    const window = {
      stationIndex,
      startTime,
      endTime: startTime + durationSeconds,
    };
    return listPlannedEvents(index, overlay, window)
      .concat(listOverlayEvents(overlay, overlayDepartures, window))
      .filter(event => event.lineIndex === (lineIndex ?? event.lineIndex))
      .sort(
        (left, right) =>
          left.time - right.time || left.tripIndex - right.tripIndex,
      );
  }

  function findNextEvent(): DepartureEvent | undefined {
    for (let dayIndex = 0; dayIndex < NEXT_DEPARTURE_DAY_COUNT; dayIndex++) {
      const nextEvent = listEvents(
        time + dayIndex * DAY_SECONDS,
        DAY_SECONDS,
      ).find(
        event =>
          !event.isCancelled &&
          !isStopClosed(
            timetable,
            overlay.closures,
            event,
            event.stopIndex,
            event.time,
          ),
      );
      if (nextEvent) {
        return nextEvent;
      }
    }
    return undefined;
  }

  const events = listEvents(time, WINDOW_SECONDS).slice(0, MAX_DEPARTURE_COUNT);
  const nextEvent = events.length === 0 ? findNextEvent() : undefined;
  return {
    departures: events.map(event =>
      createDepartureRecord(timetable, realtime, event),
    ),
    nextDeparture: nextEvent
      ? createDepartureRecord(timetable, realtime, nextEvent)
      : null,
    lines: listStationLines(index, stationIndex),
  };
}
