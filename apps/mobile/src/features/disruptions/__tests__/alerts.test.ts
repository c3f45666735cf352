import {
  createSampleAlert,
  SAMPLE_ALERTS,
} from '../../../../../../dev/fakes/app/samples/sampleAlerts';
import { SAMPLE_REGION } from '../../../../../../dev/fakes/app/samples/sampleRegion';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { createFormatter } from '../../../i18n/createFormatter';
import { createI18n } from '../../../i18n/createI18n';
import { affectsLine } from '../utils/alertLists';
import { describePeriod, listRemainingPeriods } from '../utils/alertPeriods';

test('the line filter keeps an alert for the whole network', () => {
  const alerts = [
    ...Object.values(SAMPLE_ALERTS),
    createSampleAlert({ id: 'strike', header: 'Strike' }),
  ];
  expect(
    alerts.filter(alert => affectsLine(alert, 'T4')).map(alert => alert.id),
  ).toEqual(['market', 'strike']);
});

test('periods that have ended are left out', () => {
  const periods = [
    { start: null, end: '2027-01-07T03:00:00Z' },
    { start: '2027-01-07T21:00:00Z', end: null },
  ];
  expect(listRemainingPeriods({ periods }, SAMPLE_TIME_MS)).toEqual([
    periods[1],
  ]);
});

test.each([
  [null, null, 'Until further notice'],
  [null, '2027-01-09T17:00:00Z', 'Until 9 Jan, 18:00'],
  ['2025-03-01T07:00:00Z', null, 'From 1 Mar 2025, 08:00 until further notice'],
  ['2027-01-07T23:30:00Z', '2027-01-08T03:00:00Z', 'Tomorrow, 00:30 – 04:00'],
  [
    '2027-01-08T20:00:00Z',
    '2027-01-11T03:00:00Z',
    '8 Jan, 21:00 – 11 Jan, 04:00',
  ],
])(
  "the period from %s to %s reads '%s' in the region's zone",
  (start, end, expectedText) => {
    const { t } = createI18n('en');
    expect(
      describePeriod(
        t,
        createFormatter(t, 'en', SAMPLE_REGION),
        { start, end },
        SAMPLE_TIME_MS,
      ),
    ).toBe(expectedText);
  },
);
