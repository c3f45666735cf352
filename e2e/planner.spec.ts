import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getVisibleText } from './support/locators';
import {
  selectPlace,
  closeSheet,
  getJourneyCards,
  submitSearch,
} from './support/plannerActions';

test.beforeEach(({ backend }) => backend.clearRealtimeFeed());

test('acceptance check 2: with location allowed, a search from "Current location" to a stop has results with times', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ locationPermission: 'granted' });
  await expect(getButton(page, 'From: Current location')).toBeVisible();
  await selectPlace(page, 'To', 'Hospital Gate');
  await expectAccessible(page);
  await submitSearch(page);
  const cards = getJourneyCards(page);
  await expect(cards).toHaveCount(6);
  await expect(cards.first()).toContainText(/08:\d\d – 08:\d\d/);
  await expectAccessible(page);

  await test.step('"Earlier" and "Later" add pages in departure order', async () => {
    await getButton(page, 'Later').click();
    await expect(cards).toHaveCount(12);
    await getButton(page, 'Earlier').click();
    await expect(cards).toHaveCount(18);
    await expect(cards.first()).toContainText('Departed');
    const departureTimes = (await cards.allTextContents()).map(text =>
      text.slice(0, 5),
    );
    expect(departureTimes).toEqual(departureTimes.toSorted());
  });

  await test.step('a repeated search starts at the present again', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Search').click();
    await expect(cards).toHaveCount(6);
    await expect(cards.first()).toContainText(/^08:/);
  });
});

test('with location denied, typed places, recents and an arrival time plan a journey', async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    locationPermission: 'denied',
    timeZone: 'America/New_York',
  });
  await getButton(page, /^Location is off/).click();
  expect((await phone.getState()).systemRequests).toMatchObject([
    { type: 'openSettings' },
  ]);

  await selectPlace(page, 'From', 'University Hospital', 'univrsity hosp');
  await getButton(page, /^To: /).click();
  await expectAccessible(page);
  await getButton(page, /^University Hospital, /).click();
  await expect(page.getByRole('alert')).toContainText(
    'Start and destination are the same',
  );

  await selectPlace(page, 'To', 'Mill Street 12');
  await getButton(page, 'Swap start and destination').click();
  await page.getByRole('radio', { name: 'Arrive' }).click();
  await getButton(page, /^Time: /).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-08');
  await page.getByLabel('Time', { exact: true }).fill('17:00');
  await expectAccessible(page);
  await closeSheet(page);

  expect(await submitSearch(page)).toMatchObject({
    time: '2027-01-08T16:00:00Z',
    arriveBy: 'true',
  });
  await expect(
    getVisibleText(page, 'Tomorrow, arriving by 17:00'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Times are in Berlin time')).toBeVisible();
  await getJourneyCards(page).last().click();
  await expect(
    page.getByRole('group', { name: /^Departs 16:\d\d, Mill Street 12$/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', {
      name: /^Arrives (16:\d\d|17:00), University Hospital$/,
    }),
  ).toBeVisible();
});

test('the time picker offers the last journey of the service day', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ locationPermission: 'undetermined' });
  await selectPlace(page, 'To', 'Marlow');
  await getButton(page, 'Time: Now').click();
  await page.getByRole('switch', { name: 'Last connection' }).click();
  await closeSheet(page);
  // The empty From field makes the search request the location permission.
  await submitSearch(page);

  const cards = getJourneyCards(page);
  await expect(cards.nth(5)).toHaveAccessibleName(
    /Arrives 20:53.*Last connection/,
  );
  await expect(cards.nth(5)).toBeInViewport();
  await getButton(page, 'Later').click();
  await expect(getHeading(page, 'Tomorrow')).toBeVisible();
  await expect(cards.nth(6)).toHaveAccessibleName(/Arrives 06:/);
  await expect(getButton(page, /Last connection/)).toHaveAccessibleName(
    /Arrives 20:53/,
  );
});

test('routing options change the results and survive a restart', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ link: 'taktline://search?from=stop:old-town' });
  await selectPlace(page, 'To', 'Hospital Gate');
  await page.getByRole('checkbox', { name: 'Suburban' }).click();
  await getButton(page, 'Options').click();
  for (const name of ['Slow', '5 minutes', 'Direct']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('switch', { name: 'Step-free' }).click();
  await expectAccessible(page);
  await closeSheet(page);

  expect(await submitSearch(page)).toEqual({
    from: 'stop:old-town',
    to: 'stop:hospital-gate',
    modes: 'bus,tram,regional',
    walkSpeed: '0.9',
    extraTransferSeconds: '300',
    maxChanges: '0',
    stepFree: 'true',
  });
  // Old Town has steps, so the journey starts with a walk to another stop.
  await expect(getJourneyCards(page).first()).toHaveAccessibleName(
    /Direct, walk 11 minutes, Bus 31, scheduled, Step-free/,
  );

  await phone.launchApp({
    link: 'taktline://search?from=North+Park&to=stop:hospital-gate',
  });
  await expect(
    getVisibleText(
      page,
      'Leaving now · Without Suburban · Step-free · Slow walking · +5 min to change · Direct only',
    ),
  ).toBeVisible();
  await getButton(page, 'Reset options').click();
  await expect(getJourneyCards(page).first()).toContainText('1 change');
});
