import { TRANSIT_MODES, type Line, type StopTime } from '@taktline/core';
import { formatEpochSeconds, formatPrediction } from './formatEpochSeconds';
import { getStopTexts } from './getStopTexts';
import { isStopClosed } from './isStopClosed';
import { NO_INDEX } from './noIndex';
import type { RealtimeOverlay } from './RealtimeOverlay';
import { getStopName } from './stationRecords';
import { getString } from './stringTable';
import type { Timetable } from './Timetable';
import type { TripInstance } from './TripInstance';

export function createLineRecord(
  { lines }: Timetable,
  lineIndex: number,
): Line {
  return {
    lineId: getString(lines.ids, lineIndex),
    line: getString(lines.names, lineIndex),
    mode: TRANSIT_MODES[lines.modeIndexes[lineIndex]],
    lineColor: getString(lines.colors, lineIndex) || null,
    lineTextColor: getString(lines.textColors, lineIndex) || null,
  };
}

/** The headsign at stop `position`, else the name of the trip's last stop. */
export function getHeadsign(
  timetable: Timetable,
  { stopTimes }: TripInstance,
  position: number,
): string {
  const { headsignIndex } = stopTimes[position];
  return headsignIndex === NO_INDEX
    ? getStopName(timetable, stopTimes[stopTimes.length - 1].stopIndex)
    : getString(timetable.headsigns, headsignIndex);
}

/** `cancelled` covers a cancelled trip, a skipped stop and a closure at the time of `event`. */
export function createStopTimeRecord(
  timetable: Timetable,
  overlay: RealtimeOverlay,
  trip: TripInstance,
  position: number,
  event: 'arrival' | 'departure' = 'departure',
): StopTime {
  const stopTime = trip.stopTimes[position];
  const { stopIndex, plannedStopIndex } = stopTime;
  const { stopId, name, platform } = getStopTexts(timetable, stopIndex);
  const eventTime =
    event === 'arrival'
      ? (stopTime.predictedArrival ?? stopTime.plannedArrival)
      : (stopTime.predictedDeparture ?? stopTime.plannedDeparture);
  const plannedArrival = formatEpochSeconds(stopTime.plannedArrival);
  return {
    stopId,
    name,
    platform,
    plannedPlatform:
      plannedStopIndex === stopIndex
        ? null
        : getStopTexts(timetable, plannedStopIndex).platform,
    plannedArrival,
    plannedDeparture:
      stopTime.plannedDeparture === stopTime.plannedArrival
        ? plannedArrival
        : formatEpochSeconds(stopTime.plannedDeparture),
    realtimeArrival: formatPrediction(stopTime.predictedArrival),
    realtimeDeparture: formatPrediction(stopTime.predictedDeparture),
    cancelled:
      trip.status !== 'running' ||
      stopTime.isSkipped ||
      isStopClosed(timetable, overlay.closures, trip, stopIndex, eventTime),
  };
}
