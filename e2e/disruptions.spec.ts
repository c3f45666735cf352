import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getDepartureRows,
  getHeading,
  getRadio,
  getVisibleText,
  openTab,
} from './support/locators';

test('acceptance check 11: an active alert is under Current and one starting tomorrow under Upcoming', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await getButton(page, 'Disruptions, 1 current notice').click();
  const listTexts = getVisibleText(page, /^(Current|Upcoming)$|works at/);
  await expect(listTexts).toHaveText([
    'Current',
    'Roadworks at Hospital Gate',
    'Upcoming',
    'Platform works at Mill Bridge',
  ]);
  await expectAccessible(page);

  await getRadio(page, 'Suburban S1').click();
  await expect(listTexts).toHaveText([
    'Upcoming',
    'Platform works at Mill Bridge',
  ]);
  await getButton(page, /^Platform works/).click();
  await expect(
    page.getByText('The rail platforms are being resurfaced.'),
  ).toBeVisible();
  await expect(getVisibleText(page, /^8 Jan, \d\d:\d\d – /)).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Suburban S1, Regional RE5' }),
  ).toBeVisible();
  await expect(getButton(page, 'Mill Bridge')).toBeVisible();
  await expectAccessible(page);
});

test('a new alert on a favorite shows a banner and, after the opt-in, notifies once', async ({
  backend,
  page,
  phone,
}) => {
  const postAlert = (header: string, lineId: string) =>
    backend.callFakes('/realtime/alerts', { header, lineIds: [lineId] });
  const getNotificationTitles = async () =>
    (await phone.getDeliveredNotifications()).map(({ title }) => title);
  await backend.callFakes('/realtime/reset', { seededAlerts: false });
  await phone.launchApp({
    link: 'taktline://stop/market-square',
    notificationPermission: 'denied',
  });
  await expect(getDepartureRows(page)).toHaveCount(20);
  await getButton(page, 'Add to favorites').click();
  await openTab(page, 'Plan');

  await postAlert('Signal fault', 'T4');
  await postAlert('Snow in Marlow', '102');
  await phone.resumeApp();
  await expect(getButton(page, 'Signal fault')).toBeVisible();

  await getButton(page, 'All favorites').click();
  await page.getByRole('switch').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await phone.setState({ notificationPermission: 'undetermined' });
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();

  await postAlert('Fallen tree', 'T4');
  await postAlert('Ice in Marlow', '102');
  await phone.resumeApp();
  await expect.poll(getNotificationTitles).toEqual(['Fallen tree']);

  await phone.setState({ notifications: [] });
  await phone.setForeground(false);
  await postAlert('Power failure', 'T4');
  await phone.runBackgroundFetch();
  expect(await getNotificationTitles()).toEqual(['Power failure']);

  const [{ url }] = await phone.getDeliveredNotifications();
  await phone.launchApp({ link: url, notifications: [] });
  await expect(getHeading(page, 'Power failure')).toBeVisible();
  await phone.runBackgroundFetch();
  expect(await getNotificationTitles()).toEqual([]);
});
