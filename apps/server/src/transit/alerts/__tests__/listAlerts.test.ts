import { expect, test } from 'vitest';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import {
  createTransitFixture,
  getTime,
} from '../../realtime/__tests__/createTransitFixture';
import { selectTranslation } from '../selectTranslation';

const createText = text => ({ translation: [{ text }] });
const createPeriod = (start, end) => ({
  start: getTime(start),
  end: getTime(end),
});

async function applyAlerts(...alerts) {
  const fixture = await createTransitFixture(
    createTestTables({ 'T1-1': 'A 09:30, B 09:40' }),
  );
  fixture.applyAlerts(
    ...alerts.map(alert => ({
      headerText: createText('Works'),
      informedEntity: [{ routeId: 'T1' }],
      ...alert,
    })),
  );
  return fixture;
}

test('current alerts come first, then upcoming ones, and ended ones are left out', async () => {
  const fixture = await applyAlerts(
    { id: 'evening', activePeriod: [createPeriod('18:00', '19:00')] },
    { id: 'noon', activePeriod: [createPeriod('12:00', '13:00')] },
    { id: 'ended', activePeriod: [createPeriod('06:00', '08:00')] },
    { id: 'older', activePeriod: [createPeriod('05:00', '09:00')] },
    { id: 'newer', activePeriod: [createPeriod('08:00', '09:00')] },
  );
  const describeAlerts = () =>
    fixture.getAlerts().map(({ id, status }) => `${id} ${status}`);
  expect(describeAlerts()).toEqual([
    'newer current',
    'older current',
    'noon upcoming',
    'evening upcoming',
  ]);
  fixture.clock.time = getTime('12:00');
  expect(describeAlerts()).toEqual(['noon current', 'evening upcoming']);
});

test('between two periods an alert is upcoming, from the next start to the last end', async () => {
  const fixture = await applyAlerts({
    activePeriod: [
      createPeriod('20:00', '21:00'),
      createPeriod('05:00', '06:00'),
      createPeriod('10:00', '11:00'),
    ],
  });
  const [alert] = fixture.getAlerts();
  expect(alert).toMatchObject({
    status: 'upcoming',
    activeFrom: '2027-01-08T09:00:00Z',
    activeTo: '2027-01-08T20:00:00Z',
  });
  expect(alert.periods).toHaveLength(3);
});

test('an alert without a period is current for as long as the feed holds it', async () => {
  const fixture = await applyAlerts({});
  expect(fixture.getAlerts()).toMatchObject([
    {
      status: 'current',
      activeTo: null,
      periods: [{ start: null, end: null }],
    },
  ]);
  fixture.applyAlerts();
  expect(fixture.getAlerts()).toEqual([]);
});

test('an end in the year 3000 means no end', async () => {
  const fixture = await applyAlerts({
    activePeriod: [{ start: getTime('07:00'), end: 32_503_694_400 }],
  });
  expect(fixture.getAlerts()).toMatchObject([
    { activeFrom: '2027-01-08T06:00:00Z', activeTo: null },
  ]);
});

test('impact_period decides the status and replaces active_period', async () => {
  const fixture = await applyAlerts({
    activePeriod: [createPeriod('07:00', '12:00')],
    communicationPeriod: [createPeriod('07:00', '12:00')],
    impactPeriod: [createPeriod('11:00', '12:00')],
    effect: 'NO_SERVICE',
  });
  expect(fixture.getAlerts()).toMatchObject([
    { status: 'upcoming', activeFrom: '2027-01-08T10:00:00Z' },
  ]);
  expect(fixture.describeDepartures('A')).toBe('09:30 T1-1');
});

test('outside communication_period an alert is hidden, and its closure still applies', async () => {
  const fixture = await applyAlerts({
    communicationPeriod: [createPeriod('08:30', '12:00')],
    impactPeriod: [createPeriod('09:00', '12:00')],
    effect: 'NO_SERVICE',
  });
  expect(fixture.getAlerts()).toEqual([]);
  expect(fixture.getDepartures('A').departures).toMatchObject([
    { cancelled: true, alertIds: [] },
  ]);
});

test('text stays plain text, and the first line replaces a missing header', async () => {
  const fixture = await applyAlerts({
    headerText: undefined,
    descriptionText: createText(' <b>Lift</b> & stairs\r\nClosed '),
  });
  expect(fixture.getAlerts()).toMatchObject([
    {
      header: '<b>Lift</b> & stairs',
      description: '<b>Lift</b> & stairs\nClosed',
    },
  ]);
});

test('alerts that share an entity id get distinct ids', async () => {
  const fixture = await applyAlerts({ id: 'works' }, { id: 'works' });
  expect(fixture.getAlerts().map(alert => alert.id)).toEqual([
    'works',
    'works~2',
  ]);
});

test.each([
  [
    "the rider's first available language",
    ['fr', 'de', 'en'],
    ['en', 'de'],
    'de',
  ],
  [
    'the exact tag before another region',
    ['de-CH'],
    ['de-DE', 'DE-ch'],
    'DE-ch',
  ],
  ['the language of a regional tag', ['de-AT'], ['en', 'de'], 'de'],
  [
    'the default language before the untagged text',
    ['fr'],
    ['de', undefined, 'en'],
    'en',
  ],
  ['the untagged text before the first', ['*'], ['de', undefined], 'untagged'],
  ['the first text as the final fallback', ['fr'], ['cs', 'de'], 'cs'],
])('the translation is %s', (_name, languages, tags, expectedText) => {
  const translations = tags.map(language => ({
    language,
    text: language ?? 'untagged',
  }));
  expect(selectTranslation(translations, languages)).toBe(expectedText);
});
