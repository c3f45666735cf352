import { SECOND_MS, type Leg } from '@taktline/core';

const TIGHT_SLACK_SECONDS = 180;

/** Feeds drop the prediction of a stop that the vehicle has left; the arrival's delay is then the estimate. */
function estimateMissingDelaySeconds({
  realtimeStart,
  realtimeEnd,
  plannedEnd,
}: Leg) {
  return realtimeStart === null && realtimeEnd !== null
    ? Math.max(0, Date.parse(realtimeEnd) - Date.parse(plannedEnd)) / SECOND_MS
    : 0;
}

/** Rates the transfer onto `leg`; null when `leg` is the first transit leg. */
export function getTransferStatus(leg: Leg) {
  if (leg.inSeatTransfer) {
    return 'inSeat';
  }
  if (leg.slackSeconds === null) {
    return null;
  }
  if (leg.slackSeconds + estimateMissingDelaySeconds(leg) < 0) {
    return 'missed';
  }
  return leg.slackSeconds < TIGHT_SLACK_SECONDS ? 'tight' : 'normal';
}
