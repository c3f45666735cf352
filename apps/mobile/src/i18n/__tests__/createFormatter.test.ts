import { createFormatter } from '../createFormatter';
import { createI18n } from '../createI18n';

const [english, german] = ['en', 'de'].map(language =>
  createFormatter(createI18n(language).t, language, {
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
  }),
);

test("times follow the region's zone across a clock change", () => {
  expect(english.formatTime('2027-03-28T00:59:59Z')).toBe('01:59');
  expect(english.formatTime('2027-03-28T01:00:00Z')).toBe('03:00');
});

test.each([
  ['2027-01-06T22:59:00Z', 'Yesterday'],
  ['2027-01-07T22:59:00Z', 'Today'],
  ['2027-01-07T23:00:00Z', 'Tomorrow'],
  ['2027-01-08T23:00:00Z', 'Sat 9 Jan'],
  ['2027-01-05T12:00:00Z', 'Tue 5 Jan'],
])("a day starts at the region's midnight: %s is %s", (instant, expected) => {
  expect(
    english
      .formatDay(instant, Date.parse('2027-01-07T12:00:00Z'))
      .replace(',', ''),
  ).toBe(expected);
});

test.each([
  [0, '0 min', '0 minutes'],
  [1, '1 min', '1 minute'],
  [60, '1 h', '1 hour'],
  [132, '2 h 12 min', '2 hours 12 minutes'],
  [3065, '2 days 3 h', '2 days 3 hours'],
])(
  'a duration of %d minutes has at most two units',
  (minutes, expected, expectedSpoken) => {
    expect(english.formatDuration(minutes)).toBe(expected);
    expect(english.formatSpokenDuration(minutes)).toBe(expectedSpoken);
  },
);

test('distances round to 10 m, and to 100 m from 1 km', () => {
  expect([3, 284, 996, 1240].map(english.formatDistance)).toEqual([
    '10 m',
    '280 m',
    '1 km',
    '1.2 km',
  ]);
});

test('numbers follow the language', () => {
  expect(english.formatPrice(376)).toBe('€3.76');
  expect(german.formatPrice(376)).toBe('3,76\u00a0€');
  expect(german.formatDistance(1240)).toBe('1,2 km');
});
