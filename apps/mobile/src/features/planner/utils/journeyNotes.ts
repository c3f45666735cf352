import type { Journey } from '@taktline/core';
import { findInterruption } from './interruption';
import { getTransferStatus } from './transferStatus';

export type JourneyNote =
  | 'cancelled'
  | 'missedTransfer'
  | 'tightTransfer'
  | 'disruption'
  | 'lastJourney'
  | 'stepFree'
  | 'stepFreeUnknown'
  | 'notStepFree';

export function getStepFreeNote(legs: Journey['legs']): JourneyNote {
  if (legs.some(leg => leg.stepFree === false)) {
    return 'notStepFree';
  }
  return legs.every(leg => leg.stepFree) ? 'stepFree' : 'stepFreeUnknown';
}

function getFeasibilityNote(journey: Journey): JourneyNote | null {
  const interruption = findInterruption(journey);
  if (interruption) {
    return interruption.reason === 'missedTransfer'
      ? 'missedTransfer'
      : 'cancelled';
  }
  return journey.legs.some(leg => getTransferStatus(leg) === 'tight')
    ? 'tightTransfer'
    : null;
}

/** The badges of a result, most severe first. */
export function getJourneyNotes(
  journey: Journey,
  options: { isLastJourney: boolean; isStepFree: boolean },
): JourneyNote[] {
  const notes: (JourneyNote | null)[] = [
    getFeasibilityNote(journey),
    journey.alertIds.length > 0 ? 'disruption' : null,
    options.isLastJourney ? 'lastJourney' : null,
    options.isStepFree ? getStepFreeNote(journey.legs) : null,
  ];
  return notes.filter(note => note !== null);
}
