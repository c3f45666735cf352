export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats the API's instant, truncated to the second: `2027-01-08T07:02:00Z`. */
export function formatInstant(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
}

/** `date` and the result are `YYYY-MM-DD`. */
export function addDays(date: string, dayCount: number): string {
  return formatInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
