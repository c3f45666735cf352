import type { TripStopTime } from '../timetable/TripInstance';
import { StopRelationship } from './decodeFeedMessage';
import type { StopTimeUpdate } from './feedTypes';
import { getDelaySeconds, isPlausibleDelay } from './stopTimeEvents';

type PredictionKey = 'predictedArrival' | 'predictedDeparture';

/** Sets the predictions of `stopTimes`. A delay carries forward until the next update, and never backward. */
export function propagateDelays(
  stopTimes: TripStopTime[],
  updatesByPosition: Map<number, StopTimeUpdate>,
  tripDelaySeconds: number | undefined,
): void {
  let derivedPredictions: [TripStopTime, PredictionKey][] = [];

  /** A derived time gives way to a later stated one, so the feed's own times are never moved. */
  function setPrediction(
    stopTime: TripStopTime,
    key: PredictionKey,
    time: number,
    isStated: boolean,
  ): void {
    stopTime[key] = time;
    if (!isStated) {
      derivedPredictions.push([stopTime, key]);
      return;
    }
    for (const [earlierStopTime, earlierKey] of derivedPredictions) {
      earlierStopTime[earlierKey] = Math.min(
        earlierStopTime[earlierKey]!,
        time,
      );
    }
    derivedPredictions = [];
  }

  let carriedDelay = isPlausibleDelay(tripDelaySeconds)
    ? tripDelaySeconds
    : undefined;
  stopTimes.forEach((stopTime, position) => {
    const update = updatesByPosition.get(position);
    if (update?.scheduleRelationship === StopRelationship.NO_DATA) {
      carriedDelay = undefined;
      return;
    }
    const { plannedArrival, plannedDeparture } = stopTime;
    const statedArrivalDelay = getDelaySeconds(update?.arrival, plannedArrival);
    const statedDepartureDelay = getDelaySeconds(
      update?.departure,
      plannedDeparture,
    );
    const arrivalDelay =
      statedArrivalDelay ?? statedDepartureDelay ?? carriedDelay;
    if (arrivalDelay === undefined || stopTime.isSkipped) {
      return;
    }
    carriedDelay = statedDepartureDelay ?? arrivalDelay;
    setPrediction(
      stopTime,
      'predictedArrival',
      plannedArrival + arrivalDelay,
      statedArrivalDelay !== undefined,
    );
    setPrediction(
      stopTime,
      'predictedDeparture',
      plannedDeparture + carriedDelay,
      statedDepartureDelay !== undefined,
    );
  });
}
