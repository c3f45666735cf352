import { resolveTimeInput } from '../timeInput';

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
