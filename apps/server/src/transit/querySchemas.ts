import { InstantSchema, SECOND_MS } from '@taktline/core';
import * as v from 'valibot';
import { formatServiceDate, parseServiceDate } from './timetable/serviceDays';

const MAX_GTFS_ID_LENGTH = 255;

/** `Date.parse` rolls a day that a month lacks over into the next month. */
function isExistingDate(text: string): boolean {
  const serviceDay = parseServiceDate(text);
  return (
    /^(19[7-9]|20\d)\d-\d\d-\d\d$/.test(text) &&
    Number.isInteger(serviceDay) &&
    formatServiceDate(serviceDay) === text
  );
}

function createDegreesSchema(limit: number) {
  const message = `Expected a number from -${limit} to ${limit}`;
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(message),
    v.transform(Number),
    v.check(degrees => Math.abs(degrees) <= limit, message),
  );
}

export const LatitudeParameterSchema = createDegreesSchema(90);
export const LongitudeParameterSchema = createDegreesSchema(180);

export const GtfsIdSchema = v.pipe(
  v.string(),
  v.nonEmpty('Expected an id'),
  v.maxLength(
    MAX_GTFS_ID_LENGTH,
    `Expected at most ${MAX_GTFS_ID_LENGTH} characters`,
  ),
);

/** Outputs epoch seconds. */
export const InstantParameterSchema = v.pipe(
  v.string(),
  // An unescaped "+" in a query string decodes to a space.
  v.transform(text => text.replace(/ (?=\d\d:?\d\d$)/, '+')),
  v.check(
    text =>
      v.is(InstantSchema, text) &&
      isExistingDate(text.slice(0, 10)) &&
      !Number.isNaN(Date.parse(text)),
    'Expected an instant from 1970 to 2099, such as 2027-01-08T08:00:00+01:00',
  ),
  v.transform(text => Math.floor(Date.parse(text) / SECOND_MS)),
);

/** Outputs a service day. */
export const ServiceDateParameterSchema = v.pipe(
  v.string(),
  v.check(isExistingDate, 'Expected a date from 1970 to 2099 as YYYY-MM-DD'),
  v.transform(parseServiceDate),
);
