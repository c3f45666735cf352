import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getVisibleText } from './support/locators';

// North Park 08:28 T4 08:37 Museum > walk > 08:42 31 08:46 Hospital Gate
const TRAM_TRIP = { tripId: 'T4-1-0828', serviceDate: '2027-01-07' };
const BUS_TRIP = { tripId: '31-0-0828', serviceDate: '2027-01-07' };

test.beforeEach(({ backend }) => backend.clearRealtimeFeed());

test('results and detail show realtime changes while visible and on foreground', async ({
  backend,
  page,
  phone,
}) => {
  await page.clock.install();
  await phone.launchApp({
    link: 'taktline://search?from=stop:north-park&to=stop:hospital-gate',
  });
  const card = getButton(page, /Arrives 08:46.*Tram T4.*Bus 31/);
  await expect(card).toHaveAccessibleName(/^Departs 08:28.*scheduled/);

  await backend.callFakes('/realtime/delay', { ...TRAM_TRIP, delayMinutes: 2 });
  await backend.callFakes('/realtime/alerts', {
    header: 'Signal fault',
    lineIds: ['T4'],
  });
  await page.clock.fastForward(30_000);
  await expect(card).toHaveAccessibleName(
    /^Departs 08:30.*2 minutes late, Tight change, Disruption/,
  );
  await expect(card).toContainText('+2 min');
  await expect(card.getByText('08:28')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );

  await card.click();
  await backend.callFakes('/realtime/skip-stop', {
    ...TRAM_TRIP,
    stopId: 'opera-2',
  });
  const { platform } = await backend.callFakes('/realtime/change-platform', {
    ...BUS_TRIP,
    stopId: 'museum-A',
  });
  await page.clock.fastForward(30_000);
  await expect(getVisibleText(page, 'Does not stop at Opera')).toBeVisible();
  await expect(getVisibleText(page, `Stand ${platform}, was A`)).toBeVisible();

  await backend.callFakes('/realtime/delay', { ...TRAM_TRIP, delayMinutes: 8 });
  await phone.resumeApp();
  await expect(getVisibleText(page, 'Change not possible')).toBeVisible();
  await expectAccessible(page);

  await backend.callFakes('/realtime/cancel', TRAM_TRIP);
  await phone.resumeApp();
  await expect(
    getVisibleText(page, 'Tram T4 from North Park is cancelled'),
  ).toBeVisible();
});

test('a tracked journey has reminders that move with delays, works offline after a restart, and offers alternatives', async ({
  backend,
  page,
  phone,
}) => {
  const getNotificationTitles = async () =>
    (await phone.getState()).notifications.map(({ title }) => title).sort();
  const trackingCard = getButton(page, /^To Hospital Gate/);
  const { lat, lon } = await backend.findStop('North Park');
  await phone.launchApp({
    position: { lat: lat + 0.001, lon },
    link: 'taktline://search?to=stop:hospital-gate',
  });
  await getButton(page, /Arrives 08:46.*Tram T4.*Bus 31/).click();
  await getButton(page, 'Follow').click();
  await expect
    .poll(getNotificationTitles)
    .toEqual([
      'Change at Museum at 08:37',
      'Get off at Hospital Gate at 08:46',
      expect.stringMatching(/^Leave at 08:2\d for North Park$/),
    ]);

  await test.step('background fetch moves the reminders', async () => {
    await phone.setForeground(false);
    await backend.callFakes('/realtime/delay', {
      ...TRAM_TRIP,
      delayMinutes: 2,
    });
    await phone.runBackgroundFetch();
    await expect
      .poll(getNotificationTitles)
      .toContain('Change at Museum at 08:39');
    await phone.changeClock({ time: '2027-01-07T08:35:10+01:00' });
    expect(await phone.getDeliveredNotifications()).toMatchObject([
      { title: expect.stringMatching(/^Leave/) },
    ]);
  });

  await test.step('a restart in airplane mode shows the next step and the journey', async () => {
    await phone.launchApp({ isAirplaneMode: true });
    await expect(trackingCard).toHaveAccessibleName(
      /Change at Museum at 08:39, Bus 31.*No connection, As of 08:0\d/,
    );
    await trackingCard.click();
    await expect(
      page.getByRole('group', { name: /^Departs 08:42, Museum/ }),
    ).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('a missed transfer leads to alternatives from its stop', async () => {
    await backend.callFakes('/realtime/delay', {
      ...TRAM_TRIP,
      delayMinutes: 8,
    });
    await phone.setState({ isAirplaneMode: false });
    await expect
      .poll(getNotificationTitles)
      .toContain('You will probably miss Bus 31 at Museum');
    await expectAccessible(page);
    await getButton(page, /Show alternatives/).click();
    await expect(
      getHeading(page, 'From Museum to Hospital Gate'),
    ).toBeVisible();
    await expect(
      getButton(page, /^Departs 08:57.*Direct, Bus 31/),
    ).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await expect
    .poll(getNotificationTitles)
    .toContain('Get off at Museum at 08:45');
  await getButton(page, 'Stop following').click();
  await expect(trackingCard).toBeHidden();
  await expect
    .poll(getNotificationTitles)
    .not.toContain('Get off at Museum at 08:45');
});
