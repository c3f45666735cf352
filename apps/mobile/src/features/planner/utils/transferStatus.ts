import type { Leg } from '@taktline/core';

const TIGHT_SLACK_SECONDS = 180;

/** Rates the transfer onto `leg`; null when `leg` is the first transit leg. */
export function getTransferStatus({ inSeatTransfer, slackSeconds }: Leg) {
  if (inSeatTransfer) {
    return 'inSeat';
  }
  if (slackSeconds === null) {
    return null;
  }
  if (slackSeconds < 0) {
    return 'missed';
  }
  return slackSeconds < TIGHT_SLACK_SECONDS ? 'tight' : 'normal';
}
