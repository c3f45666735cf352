import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getDepartureRows,
  getHeading,
  getVisibleText,
  openTab,
} from './support/locators';

test('cached results show with their age offline and after a restart, and recover without a tap', async ({
  page,
  phone,
}) => {
  const journeyCards = getButton(page, /Tram T4/).filter({
    hasText: /\d\d:\d\d – \d\d:\d\d/,
  });
  const offlineBanner = page
    .getByRole('status')
    .filter({ hasText: 'No connection' });
  await phone.launchApp({
    link: 'taktline://search?from=stop:mill-bridge&to=stop:north-park',
  });
  await expect(journeyCards.first()).toBeVisible();
  await getButton(page, 'Add to favorites').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Departures');
  await expect(getDepartureRows(page).last()).toContainText(/\d+ min/);
  await expect
    .poll(async () => (await phone.readStorage('storage'))['query-cache'])
    .toContain('"departures"');

  await phone.closeApp();
  await phone.changeClock({ advanceMinutes: 20 });
  await phone.launchApp({
    isAirplaneMode: true,
    position: { lat: 50.51, lon: 10.01 },
  });
  await getButton(page, /^North Park, From Mill Bridge/).click();
  await expect(offlineBanner).toContainText(/Updated (19|2\d) min ago/);
  await expect(journeyCards.first()).toBeVisible();

  await openTab(page, 'Departures');
  await expect(getHeading(page, 'Central')).toBeVisible();
  await expect(offlineBanner).toContainText(/Updated (19|2\d) min ago/);
  await expect(getDepartureRows(page)).toHaveCount(20);
  await expect(getButton(page, /, (now|in \d+ minutes?), /)).toHaveCount(0);
  await expectAccessible(page);

  await phone.setState({ isAirplaneMode: false });
  await expect(offlineBanner).toBeHidden();
  await expect(getButton(page, /, in \d+ minutes, /).first()).toBeVisible();
});

test('a slow request keeps the last departures on screen with their age', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ link: 'taktline://stop/central' });
  await expect(getDepartureRows(page)).toHaveCount(20);

  let releaseRequests = () => {};
  const requestsReleased = new Promise<void>(
    resolve => (releaseRequests = resolve),
  );
  await page.route('**/api/departures?*', route =>
    requestsReleased.then(() => route.continue()),
  );
  await phone.changeClock({ advanceMinutes: 5 });
  await phone.resumeApp();
  const slowBanner = page
    .getByRole('status')
    .filter({ hasText: 'Slow connection' });
  await expect(slowBanner).toContainText(/Updated \d min ago/);
  await expect(getDepartureRows(page)).toHaveCount(20);

  releaseRequests();
  await expect(slowBanner).toBeHidden();
  await expect(
    getVisibleText(page, /Updated (just now|\d+ s ago)/),
  ).toBeVisible();
});

test('the app starts and keeps its favorites when every other stored value is corrupt', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ link: 'taktline://stop/central' });
  await getButton(page, 'Add to favorites').click();
  await expect
    .poll(async () => Object.keys(await phone.readStorage('storage')))
    .toEqual(expect.arrayContaining(['favorites', 'query-cache']));
  const { favorites, ...otherValues } = await phone.readStorage('storage');
  const truncatedEntries = Object.entries(otherValues).map(([key, value]) => [
    key,
    value.slice(0, value.length / 2),
  ]);
  await phone.replaceStorage('storage', {
    favorites,
    ...Object.fromEntries(truncatedEntries),
  });

  await phone.launchApp({ isAirplaneMode: true });
  await getButton(page, /^Central, Departures/).click();
  await expect(getHeading(page, 'No connection')).toBeVisible();
  await expectAccessible(page);
  await phone.setState({ isAirplaneMode: false });
  await expect(getDepartureRows(page)).toHaveCount(20);
});
