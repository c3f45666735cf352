import type { StopTime } from '@taktline/core';

/** The highlighted section of a trip. */
export interface TripSection {
  fromStopId?: string;
  /** Selects the stop time when the trip calls at `fromStopId` twice. */
  plannedDeparture?: string;
  toStopId?: string;
}

/** Without a matching stop, the section starts at the first stop and ends at the last. */
export function findSectionIndexes(
  stopTimes: StopTime[],
  { fromStopId, plannedDeparture, toStopId }: TripSection,
) {
  const isAtStop = (stopTime: StopTime) => stopTime.stopId === fromStopId;
  const isAtTime = (stopTime: StopTime) =>
    stopTime.plannedDeparture === plannedDeparture;
  // A platform change replaces the stop id and keeps the planned time.
  const boardingStopTime =
    stopTimes.find(stopTime => isAtStop(stopTime) && isAtTime(stopTime)) ??
    stopTimes.find(isAtStop) ??
    stopTimes.find(isAtTime);
  const fromIndex = boardingStopTime ? stopTimes.indexOf(boardingStopTime) : 0;
  const toIndex = stopTimes.findIndex(
    ({ stopId }, index) => index > fromIndex && stopId === toStopId,
  );
  return {
    fromIndex,
    toIndex: toIndex === -1 ? stopTimes.length - 1 : toIndex,
  };
}

/** The first stop that the vehicle serves and has not left; -1 after the last one. */
export function findNextStopIndex(stopTimes: StopTime[], nowMs: number) {
  return stopTimes.findIndex(
    ({ cancelled, plannedDeparture, realtimeDeparture }) =>
      !cancelled && Date.parse(realtimeDeparture ?? plannedDeparture) >= nowMs,
  );
}
