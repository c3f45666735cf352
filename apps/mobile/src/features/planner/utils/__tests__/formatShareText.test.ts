import {
  createJourney,
  SAMPLE_JOURNEYS,
} from '../../../../../../../dev/fakes/app/samples/sampleJourneys';
import {
  SAMPLE_POI,
  SAMPLE_STOPS,
} from '../../../../../../../dev/fakes/app/samples/samplePlaces';
import { SAMPLE_REGION } from '../../../../../../../dev/fakes/app/samples/sampleRegion';
import { createFormatter } from '../../../../i18n/createFormatter';
import { createI18n } from '../../../../i18n/createI18n';
import { CURRENT_LOCATION } from '../../../../utils/journeyEndpoint';
import { formatShareText } from '../formatShareText';

const { t } = createI18n('en');
const formatLines = (journey, from, to) =>
  formatShareText(
    t,
    createFormatter(t, 'en', SAMPLE_REGION),
    journey,
    {
      from,
      to,
    },
    'taktline://journey/1',
  ).split('\n');

test('the text lists every point with its predicted time and ends with the link', () => {
  expect(
    formatLines(SAMPLE_JOURNEYS.disrupted, CURRENT_LOCATION, SAMPLE_POI),
  ).toEqual([
    'My location → University Hospital',
    '7 Jan 2027, 08:09 – 08:33',
    '',
    '08:09 My location',
    '  Walk 280 m',
    '08:13 Mill Bridge, Platform 2',
    '  Tram T4 to North Park',
    '08:22 Central, Platform 2',
    '  Walk 70 m',
    '08:25 Central, Stand C, was B',
    '  Bus 31 to Lakeside',
    '08:31 Hospital Gate, Stand B',
    '  Walk 140 m',
    '08:33 University Hospital',
    '',
    'taktline://journey/1',
  ]);
});

test.each([
  [false, '  Change here'],
  [true, '  Stay on board'],
])(
  'adjacent transit legs get a transfer line (inSeatTransfer %s)',
  (inSeatTransfer, expected) => {
    const [, tramLeg, , busLeg] = SAMPLE_JOURNEYS.onTime.legs;
    const journey = createJourney([tramLeg, { ...busLeg, inSeatTransfer }]);
    expect(
      formatLines(
        journey,
        SAMPLE_STOPS.millBridge,
        SAMPLE_STOPS.hospitalGate,
      ).slice(5, 8),
    ).toEqual([
      '08:19 Central, Platform 2',
      expected,
      '08:25 Central, Stand B',
    ]);
  },
);
