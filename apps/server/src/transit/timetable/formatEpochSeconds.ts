import { DAY_SECONDS, formatServiceDate } from './serviceDays';

const padNumber = (value: number) => String(value).padStart(2, '0');
const MINUTE_TEXTS = Array.from(
  { length: DAY_SECONDS / 60 },
  (_, minutes) =>
    `T${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`,
);
const SECOND_TEXTS = Array.from(
  { length: 60 },
  (_, seconds) => `:${padNumber(seconds)}Z`,
);

let lastDate = { day: NaN, text: '' };

/**
 * Equals `formatInstant(epochSeconds * 1000)` without creating a Date per call:
 * one page of journeys holds hundreds of instants, nearly all of one date.
 */
export function formatEpochSeconds(epochSeconds: number): string {
  const day = Math.floor(epochSeconds / DAY_SECONDS);
  if (day !== lastDate.day) {
    lastDate = { day, text: formatServiceDate(day) };
  }
  const seconds = Math.floor(epochSeconds - day * DAY_SECONDS);
  return (
    lastDate.text +
    (MINUTE_TEXTS[Math.floor(seconds / 60)] + SECOND_TEXTS[seconds % 60])
  );
}

export function formatPrediction(epochSeconds: number | null): string | null {
  return epochSeconds === null ? null : formatEpochSeconds(epochSeconds);
}
