import { CalendarDateSchema, InstantSchema } from '@taktline/core';
import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';

/** Returns epoch milliseconds. */
export function parseInstantOption(text: string): number {
  if (!v.is(InstantSchema, text)) {
    throw new InvalidArgumentError(
      'Expected an instant such as 2027-01-08T08:00:00+01:00.',
    );
  }
  return Date.parse(text);
}

export function parseDateOption(text: string): string {
  if (!v.is(CalendarDateSchema, text)) {
    throw new InvalidArgumentError('Expected a date such as 2027-01-08.');
  }
  return text;
}

export function createIntegerParser(minimum: number, maximum: number) {
  return (text: string): number => {
    const value = Number(text);
    if (!/^\d+$/.test(text) || value < minimum || value > maximum) {
      throw new InvalidArgumentError(
        `Expected an integer from ${minimum} to ${maximum}.`,
      );
    }
    return value;
  };
}
