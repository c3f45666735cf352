import type { TripStopTime } from '../../timetable/TripInstance';
import { StopRelationship } from '../decodeFeedMessage';
import type { StopTimeUpdate } from '../feedTypes';
import { getDelaySeconds, isPlausibleDelay } from './stopTimeEvents';

type PredictionKey = 'predictedArrival' | 'predictedDeparture';

/** Sets the predictions of `stopTimes`. A delay carries forward until the next update, and never backward. */
export function propagateDelays(
  stopTimes: TripStopTime[],
  updatesByPosition: Map<number, StopTimeUpdate>,
  tripDelaySeconds: number | undefined,
): void {
  let derivedPredictions: [TripStopTime, PredictionKey][] = [];

  /** A derived time is clamped to a later explicit one, so the feed's own times are never moved. */
  function setPrediction(
    stopTime: TripStopTime,
    key: PredictionKey,
    time: number,
    isExplicit: boolean,
  ): void {
    stopTime[key] = time;
    if (!isExplicit) {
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

  let propagatedDelaySeconds = isPlausibleDelay(tripDelaySeconds)
    ? tripDelaySeconds
    : undefined;
  stopTimes.forEach((stopTime, position) => {
    const update = updatesByPosition.get(position);
    if (update?.scheduleRelationship === StopRelationship.NO_DATA) {
      propagatedDelaySeconds = undefined;
      return;
    }
    const { plannedArrival, plannedDeparture } = stopTime;
    const explicitArrivalDelaySeconds = getDelaySeconds(
      update?.arrival,
      plannedArrival,
    );
    const explicitDepartureDelaySeconds = getDelaySeconds(
      update?.departure,
      plannedDeparture,
    );
    const arrivalDelaySeconds =
      explicitArrivalDelaySeconds ??
      explicitDepartureDelaySeconds ??
      propagatedDelaySeconds;
    if (arrivalDelaySeconds === undefined || stopTime.isSkipped) {
      return;
    }
    propagatedDelaySeconds =
      explicitDepartureDelaySeconds ?? arrivalDelaySeconds;
    setPrediction(
      stopTime,
      'predictedArrival',
      plannedArrival + arrivalDelaySeconds,
      explicitArrivalDelaySeconds !== undefined,
    );
    setPrediction(
      stopTime,
      'predictedDeparture',
      plannedDeparture + propagatedDelaySeconds,
      explicitDepartureDelaySeconds !== undefined,
    );
  });
}
