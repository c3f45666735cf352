import { expect, test } from 'vitest';
import { addDays, formatInstant, getLocalTime, resolveLocalTime } from '..';

test.each([
  ['Europe/Berlin', '2027-01-08', 8, '2027-01-08T07:00:00Z'],
  ['Europe/Berlin', '2027-03-28', 1, '2027-03-28T00:00:00Z'],
  ['Europe/Berlin', '2027-03-28', 2, '2027-03-28T01:00:00Z'],
  ['Europe/Berlin', '2027-03-28', 3, '2027-03-28T01:00:00Z'],
  ['Europe/Berlin', '2027-10-31', 2, '2027-10-31T00:00:00Z'],
  ['Europe/Berlin', '2027-10-31', 3, '2027-10-31T02:00:00Z'],
  ['America/Los_Angeles', '2027-03-14', 3, '2027-03-14T10:00:00Z'],
])('resolves %s %s %i:00 to %s', (timeZone, date, hours, expected) => {
  const timeMs = resolveLocalTime({ date, hours, minutes: 0 }, timeZone);
  expect(formatInstant(timeMs)).toBe(expected);
});

test('the local date follows the time zone', () => {
  expect(
    getLocalTime(Date.parse('2027-01-08T23:30:00Z'), 'Europe/Berlin'),
  ).toEqual({ date: '2027-01-09', hours: 0, minutes: 30 });
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});
