import type { Journey, StopTime } from '@taktline/core';

function compactStopTime(stopTime: StopTime) {
  const { stopId, name, platform, plannedArrival, plannedDeparture } = stopTime;
  const hasRealtimeData =
    stopTime.cancelled ||
    stopTime.plannedPlatform !== null ||
    stopTime.realtimeArrival !== null ||
    stopTime.realtimeDeparture !== null;
  return hasRealtimeData
    ? stopTime
    : { stopId, name, platform, plannedArrival, plannedDeparture };
}

/** Leaves out the fields that `StopTimeSchema` restores, which are a quarter of a page's JSON. */
export function compactJourney(journey: Journey) {
  return {
    ...journey,
    legs: journey.legs.map(leg => ({
      ...leg,
      stopTimes: leg.stopTimes.map(compactStopTime),
    })),
  };
}
