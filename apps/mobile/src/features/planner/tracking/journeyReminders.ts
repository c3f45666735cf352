import { MINUTE_MS } from '@taktline/core';
import type { JourneyStep } from './journeySteps';

const START_LEAD_TIME_MS = 5 * MINUTE_MS;
const ALIGHTING_LEAD_TIME_MS = 2 * MINUTE_MS;
/** Applies when tracking begins after the regular trigger time. */
const SHORT_LEAD_TIME_MS = MINUTE_MS;
/** A reminder that has fired is repeated only after a delay that moves it this far ahead. */
const MIN_REPEAT_DISTANCE_MS = MINUTE_MS;

export const REMINDER_ID_PREFIX = 'journey-step-';

interface Reminder {
  id: string;
  step: JourneyStep;
  /** Server time; null when the reminder is due now. */
  triggerTimeMs: number | null;
}

interface ReminderContext {
  nowMs: number;
  /** When tracking began. */
  startedAtMs: number;
  /** False once the reminder has fired. */
  isPending(id: string): boolean;
}

export function getJourneyReminders(
  steps: JourneyStep[],
  { nowMs, startedAtMs, isPending }: ReminderContext,
): Reminder[] {
  return steps.flatMap((step, stepIndex) => {
    const id = `${REMINDER_ID_PREFIX}${stepIndex}`;
    const hasReminder =
      stepIndex === 0 || step.type === 'transfer' || step.type === 'alight';
    const regularTimeMs =
      step.endTimeMs -
      (stepIndex === 0 ? START_LEAD_TIME_MS : ALIGHTING_LEAD_TIME_MS);
    const triggerTimeMs =
      regularTimeMs > startedAtMs
        ? regularTimeMs
        : step.endTimeMs - SHORT_LEAD_TIME_MS;
    const isRequired =
      isPending(id) || triggerTimeMs - nowMs >= MIN_REPEAT_DISTANCE_MS;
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
