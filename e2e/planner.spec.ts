import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { PlannerPage } from './support/PlannerPage';

let planner: PlannerPage;

test.beforeEach(async ({ backend, page }) => {
  planner = new PlannerPage(page);
  await backend.callFakes('/realtime/reset', {
    seededDelays: false,
    seededAlerts: false,
  });
});

test('acceptance check 2: with location allowed, a search from "Current location" to a stop has results with times', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ locationPermission: 'granted' });
  await expect(planner.getButton('From: Current location')).toBeVisible();
  await planner.choosePlace('To', 'Hospital Gate');
  await expectAccessible(page);
  await planner.submitSearch();
  const cards = planner.getJourneyCards();
  await expect(cards).toHaveCount(6);
  await expect(cards.first()).toContainText(/08:\d\d – 08:\d\d/);
  await expectAccessible(page);

  await test.step('"Earlier" and "Later" add pages in departure order', async () => {
    await planner.getButton('Later').click();
    await expect(cards).toHaveCount(12);
    await planner.getButton('Earlier').click();
    await expect(cards).toHaveCount(18);
    await expect(cards.first()).toContainText('Departed');
    const departureTimes = (await cards.allTextContents()).map(text =>
      text.slice(0, 5),
    );
    expect(departureTimes).toEqual(departureTimes.toSorted());
  });

  await test.step('a repeated search starts at the present again', async () => {
    await planner.goBack();
    await planner.getButton('Search').click();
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
  await planner.getButton(/^Location is off/).click();
  expect((await phone.getState()).systemRequests).toMatchObject([
    { type: 'openSettings' },
  ]);

  await planner.choosePlace('From', 'University Hospital', 'univrsity hosp');
  await planner.getButton(/^To: /).click();
  await expectAccessible(page);
  await planner.getButton(/^University Hospital, /).click();
  await expect(page.getByRole('alert')).toContainText(
    'Start and destination are the same',
  );

  await planner.choosePlace('To', 'Mill Street 12');
  await planner.getButton('Swap start and destination').click();
  await page.getByRole('radio', { name: 'Arrive' }).click();
  await planner.getButton(/^Time: /).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-08');
  await page.getByLabel('Time', { exact: true }).fill('17:00');
  await expectAccessible(page);
  await planner.closeSheet();

  expect(await planner.submitSearch()).toMatchObject({
    time: '2027-01-08T16:00:00Z',
    arriveBy: 'true',
  });
  await expect(planner.getText('Tomorrow, arriving by 17:00')).toBeVisible();
  await expect(planner.getText('Times are in Berlin time')).toBeVisible();
  await planner.getJourneyCards().last().click();
  await expect(
    page.getByRole('group', { name: /^Departs 16:\d\d, Mill Street 12$/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', {
      name: /^Arrives (16:\d\d|17:00), University Hospital$/,
    }),
  ).toBeVisible();
});

test('the time picker offers the last connection of the service day', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ locationPermission: 'undetermined' });
  await planner.choosePlace('To', 'Marlow');
  await planner.getButton('Time: Now').click();
  await page.getByRole('switch', { name: 'Last connection' }).click();
  await planner.closeSheet();
  // The empty From field makes the search request the location permission.
  await planner.submitSearch();

  const cards = planner.getJourneyCards();
  await expect(cards.nth(5)).toHaveAccessibleName(
    /Arrives 20:53.*Last connection/,
  );
  await planner.getButton('Later').click();
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(cards.nth(6)).toHaveAccessibleName(/Arrives 06:/);
  await expect(planner.getButton(/Last connection/)).toHaveAccessibleName(
    /Arrives 20:53/,
  );
});

test('routing options change the results and survive a restart', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ link: 'taktline://search?from=stop:old-town' });
  await planner.choosePlace('To', 'Hospital Gate');
  await page.getByRole('checkbox', { name: 'Suburban' }).click();
  await planner.getButton('Options').click();
  for (const name of ['Slow', '5 minutes', 'Direct']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('switch', { name: 'Step-free' }).click();
  await expectAccessible(page);
  await planner.closeSheet();

  expect(await planner.submitSearch()).toEqual({
    from: 'stop:old-town',
    to: 'stop:hospital-gate',
    modes: 'bus,tram,regional',
    walkSpeed: '0.9',
    extraTransferSeconds: '300',
    maxChanges: '0',
    stepFree: 'true',
  });
  // Old Town has steps, so the journey starts with a walk to another stop.
  await expect(planner.getJourneyCards().first()).toHaveAccessibleName(
    /Direct, walk 11 minutes, Bus 31, scheduled, Step-free/,
  );

  await phone.launchApp({
    link: 'taktline://search?from=North+Park&to=stop:hospital-gate',
  });
  await expect(
    planner.getText(
      'Leaving now · Without Suburban · Step-free · Slow walking · +5 min to change · Direct only',
    ),
  ).toBeVisible();
  await planner.getButton('Reset options').click();
  await expect(planner.getJourneyCards().first()).toContainText('1 change');
});

test('a shared connection opens from its link on another phone', async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    link: 'taktline://search?from=stop:north-park&to=University+Hospital',
  });
  await planner.getButton(/^Departs 08:28.*Tram T4.*Bus 31/).click();
  await planner.getButton('Share').click();
  const [{ value: sharedText }] = (await phone.getState()).systemRequests;
  expect(sharedText).toContain('North Park → University Hospital');
  expect(sharedText).toContain('08:42 Museum, Stand A\n  Bus 31 to Lakeside');

  await phone.replaceStorage('storage', {});
  await phone.launchApp({ link: sharedText.split('\n').at(-1) });
  await expect(
    page.getByRole('group', {
      name: 'Departs 08:42, Museum, Stand A, scheduled',
    }),
  ).toBeVisible();
  await expect(planner.getText('University Hospital')).toBeVisible();
  await planner.goBack();

  await phone.openLink('taktline://unknown');
  await expect(planner.getText('This link could not be opened.')).toBeVisible();
  await phone.openLink('taktline://journey/truncated');
  await expect(planner.getText(/check that it is complete/)).toBeVisible();
});
