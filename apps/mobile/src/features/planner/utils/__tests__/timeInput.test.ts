import { DEPART_NOW, expireTimeInput, resolveTimeInput } from '../timeInput';

const parseLocalTime = time => Date.parse(`2027-01-${time}+01:00`);
const resolveDefaultTime = (type, now) =>
  resolveTimeInput(
    { type, timeMs: null },
    parseLocalTime(now),
    'Europe/Berlin',
  );

test('a departure without a time stays symbolic', () => {
  expect(resolveDefaultTime('depart', '07T08:04')).toEqual({ type: 'now' });
});

test('an arrival without a time is the first quarter hour an hour ahead', () => {
  expect(resolveDefaultTime('arrive', '07T08:04')).toEqual({
    type: 'arrive',
    timeMs: parseLocalTime('07T09:15'),
  });
});

test.each([
  ['08T02:59', '07T23:00'],
  ['08T03:00', '08T23:00'],
])(
  'at %s, the last journey belongs to the service day of %s',
  (now, expected) => {
    expect(resolveDefaultTime('last', now)).toEqual({
      type: 'last',
      timeMs: parseLocalTime(expected),
    });
  },
);

test.each([
  ['a future time stays', '08T09:00', '08T07:00', false],
  ['a past time that was just picked stays', '07T06:00', '07T08:10', false],
  ["yesterday's time reverts to now", '07T08:30', '08T07:00', true],
])('%s', (_rule, time, now, isExpired) => {
  const input = { type: 'arrive', timeMs: parseLocalTime(time) };
  expect(
    expireTimeInput(input, parseLocalTime('07T08:00'), parseLocalTime(now)),
  ).toBe(isExpired ? DEPART_NOW : input);
});
