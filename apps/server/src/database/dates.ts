import { formatInstant } from '@taktline/core';

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** Formats a timestamp column as the API's instant. */
export function formatTimestamp(date: Date): string;
export function formatTimestamp(date: Date | null): string | null;
export function formatTimestamp(date: Date | null): string | null {
  return date && formatInstant(date.getTime());
}
