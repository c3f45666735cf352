import type { Journey } from '@taktline/core';
import type { TFunction } from 'i18next';
import { describeLine } from '../../../utils/transitLabels';
import { getTransitLegs, type TransitLeg } from '../../../utils/transitLeg';
import { getTransferStatus } from './transferStatus';

/** The reason why a journey cannot be completed as planned. */
export interface Interruption {
  reason:
    | 'cancelled'
    | 'skippedBoardingStop'
    | 'missedTransfer'
    | 'skippedAlightingStop';
  leg: TransitLeg;
  previousLeg: TransitLeg | undefined;
}

function getInterruptionReason(
  leg: TransitLeg,
  nextLeg: TransitLeg | undefined,
): Interruption['reason'] | null {
  const isBoardingSkipped = !leg.inSeatTransfer && leg.stopTimes[0]?.cancelled;
  const isAlightingSkipped =
    !nextLeg?.inSeatTransfer && leg.stopTimes.at(-1)?.cancelled;
  if (
    leg.cancelled &&
    Boolean(isBoardingSkipped) === Boolean(isAlightingSkipped)
  ) {
    return 'cancelled';
  }
  if (isBoardingSkipped) {
    return 'skippedBoardingStop';
  }
  if (getTransferStatus(leg) === 'missed') {
    return 'missedTransfer';
  }
  return isAlightingSkipped ? 'skippedAlightingStop' : null;
}

export function findInterruption(journey: Journey): Interruption | null {
  const legs = getTransitLegs(journey);
  for (const [legIndex, leg] of legs.entries()) {
    const reason = getInterruptionReason(leg, legs[legIndex + 1]);
    if (reason) {
      return { reason, leg, previousLeg: legs[legIndex - 1] };
    }
  }
  return null;
}

export function describeInterruption(
  t: TFunction,
  { reason, leg }: Interruption,
) {
  const { name } = reason === 'skippedAlightingStop' ? leg.to : leg.from;
  return t(`journey.interruptions.${reason}`, {
    line: describeLine(t, leg),
    stop: name,
  });
}
