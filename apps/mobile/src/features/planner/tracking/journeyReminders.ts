import { MINUTE_MS } from '@taktline/core';
import type { JourneyStep } from './journeySteps';

const START_LEAD_TIME_MS = 5 * MINUTE_MS;
const ALIGHTING_LEAD_TIME_MS = 2 * MINUTE_MS;
/** A reminder that has fired is repeated only after a delay that moves it this far ahead. */
const MIN_REPEAT_DISTANCE_MS = MINUTE_MS;

export const REMINDER_ID_PREFIX = 'journey-step-';

interface Reminder {
  id: string;
  step: JourneyStep;
  /** Server time; null when the reminder is due now. */
  triggerTimeMs: number | null;
}

/** The reminders to schedule, given the ids of those that have not fired yet. */
export function getJourneyReminders(
  steps: JourneyStep[],
  nowMs: number,
  scheduledIds: string[],
): Reminder[] {
  return steps.flatMap((step, stepIndex) => {
    const id = `${REMINDER_ID_PREFIX}${stepIndex}`;
    const hasReminder =
      stepIndex === 0 || step.type === 'transfer' || step.type === 'alight';
    const triggerTimeMs =
      step.endTimeMs -
      (stepIndex === 0 ? START_LEAD_TIME_MS : ALIGHTING_LEAD_TIME_MS);
    const isRequired =
      scheduledIds.includes(id) ||
      triggerTimeMs - nowMs >= MIN_REPEAT_DISTANCE_MS;
    return hasReminder && isRequired && step.endTimeMs > nowMs
      ? [
          {
            id,
            step,
            triggerTimeMs: triggerTimeMs > nowMs ? triggerTimeMs : null,
          },
        ]
      : [];
  });
}
