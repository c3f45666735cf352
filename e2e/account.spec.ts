import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getHeading,
  getRadio,
  getVisibleText,
  submitDialog,
} from './support/locators';
import { selectPlace } from './support/plannerActions';
import {
  createItem,
  createSignedInRider,
  readSessionToken,
  REDUCED_MOTION,
} from './support/ticketing';

test.use(REDUCED_MOTION);

test('the profile form validates and keeps typed text, signing out warns and clears tickets and widget, signing in restores them, and deletion ends the account', async ({
  backend,
  page,
  phone,
}) => {
  const rider = await createSignedInRider(phone, backend);
  await rider.buyTickets({ items: [createItem('day-1-adult')] });
  await phone.launchApp({ link: 'taktline://tickets' });
  await expect(getRadio(page, 'Valid (1)')).toBeVisible();
  await getButton(page, 'Account').click();
  await expectAccessible(page);
  await getButton(page, 'Name and date of birth').click();
  const birthDate = page.getByRole('textbox', { name: 'Date of birth' });
  await page.getByLabel('Full name').fill('  Δείγμα  Επιβάτη ');
  await birthDate.fill('31.02.1990');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a past date');
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await submitDialog(page, 'Keep editing');
  await birthDate.fill('1.2.1990');
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'Account')).toBeVisible();
  expect(
    (await rider.sendRequest('GET', '/profile')).body.profile,
  ).toMatchObject({ name: 'Δείγμα Επιβάτη', birthDate: '1990-02-01' });

  const token = await readSessionToken(phone);
  await phone.setState({ isAirplaneMode: true });
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    'You have 1 ticket that has not expired.',
  );
  await expectAccessible(page);
  await submitDialog(page, 'Sign out');
  await expect
    .poll(() => phone.getWidgetEntry())
    .toMatchObject({ kind: 'products' });
  expect(JSON.stringify(await phone.readStorage('secureStorage'))).not.toMatch(
    /Sample Rider|Δείγμα/,
  );
  await expectAccessible(page);
  await phone.setState({ isAirplaneMode: false });
  await expect
    .poll(() =>
      rider.sendRequest('GET', '/profile', undefined, {
        authorization: `Bearer ${token}`,
      }),
    )
    .toMatchObject({ status: 401 });

  await getButton(page, 'Back').click();
  await getButton(page, 'Sign in to restore your tickets').click();
  await page.getByLabel('Email address').fill(rider.email);
  await expectAccessible(page);
  await getButton(page, 'Send code').click();
  await getButton(page, 'Send a new code').click();
  await expect(getVisibleText(page, 'A new code is on its way')).toBeVisible();
  await page
    .getByLabel('6-digit code')
    .fill(await backend.getSignInCode(rider.email));
  await expect(getRadio(page, 'Valid (1)')).toBeVisible();

  await getButton(page, 'Account').click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText(
    'You have 1 ticket that has not expired.',
  );
  await submitDialog(page, 'Delete account');
  await expect(getButton(page, 'Sign in or register')).toBeVisible();
  expect((await rider.sendRequest('GET', '/profile')).status).toBe(401);
});

test('a guest clears the history and changes settings, which survive a restart', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await selectPlace(page, 'To', 'Lakeside');
  const readStorageText = async () =>
    JSON.stringify(await phone.readStorage('storage'));
  await expect.poll(readStorageText).toContain('Lakeside');

  await getButton(page, 'Account').click();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Clear history/).click();
  await submitDialog(page, 'Clear history');
  await expect.poll(readStorageText).not.toContain('Lakeside');
  await page.getByRole('switch', { name: 'Ticket reminders' }).click();
  await expect(
    page.getByRole('switch', { name: 'Ticket reminders' }),
  ).toBeChecked();
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  expect((await phone.getState()).systemRequests).toMatchObject([
    { type: 'openUrl', value: expect.stringContaining('privacy') },
  ]);
  await getRadio(page, 'Dark').click();
  await getRadio(page, 'Deutsch').click();

  await phone.launchApp();
  await getButton(page, 'Konto').click();
  await getButton(page, 'Einstellungen').click();
  await expect(getRadio(page, 'Dunkel')).toBeChecked();
  await expectAccessible(page);
});
