import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getDepartureRows,
  getHeading,
  getRadio,
  openTab,
} from './support/locators';

const TRIP = { tripId: 'T4-0-0804', serviceDate: '2027-01-07' };
const TRIP_ROW_NAME = /^Tram T4 to North Park, .*planned 08:12/;

test('acceptance check 3: with location denied, Departures shows a stop search prompt and a settings banner', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ locationPermission: 'denied' });
  await openTab(page, 'Departures');
  await expect(getHeading(page, 'Choose a stop')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Location is off/).click();
  expect((await phone.getState()).systemRequests).toMatchObject([
    { type: 'openSettings' },
  ]);

  await getButton(page, 'Search for a stop').click();
  await page.getByRole('textbox').fill('Marlow');
  await getButton(page, /^Marlow, /).click();
  await expect(getDepartureRows(page).first()).toHaveAccessibleName(
    /^Bus 102 .*scheduled/,
  );

  await phone.changeClock({ time: '2027-01-07T23:30:00+01:00' });
  await phone.resumeApp();
  await expect(
    getHeading(page, 'No departures in the next 2 hours'),
  ).toBeVisible();
  await expect(page.getByText('Next departure · Tomorrow')).toBeVisible();
});

test('the nearest stop lists 20 departures that show realtime changes, filter by line and open their trip', async ({
  backend,
  page,
  phone,
}) => {
  await backend.callFakes('/realtime/reset', { seededDelays: false });
  const { lat, lon } = await backend.findStop('Mill Bridge');
  await phone.launchApp({
    position: { lat, lon },
    locationPermission: 'undetermined',
  });
  await openTab(page, 'Departures');
  await expect(getRadio(page, /^Mill Bridge, /)).toBeChecked();
  await expect(getDepartureRows(page)).toHaveCount(20);

  await getButton(page, 'Filter by line').click();
  await getRadio(page, 'Tram T4').click();
  await expect(getButton(page, /^Tram T4 to /)).toHaveCount(20);
  await expect(getDepartureRows(page)).toHaveCount(20);
  const row = getButton(page, TRIP_ROW_NAME);
  await expect(row).toContainText('scheduled');

  await backend.callFakes('/realtime/delay', { ...TRIP, delayMinutes: 4 });
  await backend.callFakes('/realtime/skip-stop', {
    ...TRIP,
    stopId: 'market-square-1',
  });
  await backend.callFakes('/realtime/change-platform', {
    ...TRIP,
    stopId: 'mill-bridge-2',
  });
  await phone.resumeApp();
  await expect(row).toContainText(/08:12 \+4 · Platform\s\w+, was 2/);
  await expectAccessible(page);

  await row.click();
  await expect(getHeading(page, 'Tram T4 to North Park')).toBeVisible();
  const stops = getButton(page, /^(Departs|Arrives) \d\d:\d\d/);
  await expect(stops.first()).toHaveAccessibleName(
    /08:16, Mill Bridge, .*4 minutes late/,
  );
  await expect(stops.filter({ hasText: 'Market Square' })).toContainText(
    'Does not stop',
  );
  await expect(stops.last()).toContainText('North Park');
  await getButton(page, /^Show \d+ earlier stops$/).click();
  await expect(stops.first()).toHaveAccessibleName(/^Departs 08:08, Southgate/);
  await expectAccessible(page);

  await stops.filter({ hasText: 'Central' }).click();
  await expect(getHeading(page, 'Central')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await backend.callFakes('/realtime/cancel', TRIP);
  await phone.resumeApp();
  await expect(row).toContainText('Cancelled');
});
