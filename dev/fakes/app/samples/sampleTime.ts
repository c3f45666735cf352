import { formatInstant, MINUTE_MS } from '@taktline/core';

/** 08:00 in the sample region. */
export const SAMPLE_TIME_MS = Date.parse('2027-01-07T07:00:00Z');

export function getSampleInstant(offsetMinutes: number): string {
  return formatInstant(SAMPLE_TIME_MS + offsetMinutes * MINUTE_MS);
}
