import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getGroup,
  getHeading,
  getRadio,
  getVisibleText,
  openTab,
  submitDialog,
} from './support/locators';
import { launchWithCart } from './support/ticketing';

test('acceptance check 4: the mobile price is shown and the regular price is crossed out', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await openTab(page, 'Shop');
  const single = getButton(page, /^Single, 90 minutes/);
  await expect(single.getByText('€2.82')).toHaveCSS(
    'text-decoration-line',
    'none',
  );
  await expect(single.getByText('€3.00')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(single).toContainText('−6%');
  await expectAccessible(page);

  await phone.setState({ isAirplaneMode: true });
  await expect(getHeading(page, 'No connection')).toBeVisible();
  await expect(single).toBeHidden();
});

test('acceptance check 5: Empty cart asks first and leaves a total of 0', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ link: 'taktline://product/single-1-adult' });
  await submitDialog(page, 'Add to cart');
  await getRadio(page, '2 zones').click();
  await getButton(page, /^4 hours/).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Child' }).click();
  await getRadio(page, 'Choose date').click();
  await page.getByLabel('Start date').fill('2027-01-20');
  await page.getByLabel('Start time').fill('22:30');
  await expectAccessible(page);
  await submitDialog(page, 'Add to cart');

  await phone.launchApp({ link: 'taktline://product/' });
  await getButton(page, 'Cart, 2 tickets').click();
  await expect(getVisibleText(page, '4 hours · 2 zones · Child')).toBeVisible();
  await expect(
    getVisibleText(page, /20 Jan, 22:30 until .*21 Jan, 02:30/),
  ).toBeVisible();
  await expect(getGroup(page, 'Total: €6.05')).toBeVisible();
  await getButton(page, 'Empty cart').click();
  await submitDialog(page, 'Empty cart');
  await expect(getHeading(page, 'Your cart is empty')).toBeVisible();
  await expect(getGroup(page, 'Total: €0.00')).toBeVisible();
});

test('acceptance check 6: a redeemed voucher shows "Code not valid" and keeps the total', async ({
  page,
  phone,
}) => {
  await launchWithCart(page, phone, 'day-3-child');
  await page.getByLabel('Voucher code').fill('DEMOREDEEMED');
  await getButton(page, 'Apply').click();
  await expect(page.getByRole('alert')).toHaveText('Code not valid');
  await expect(getGroup(page, 'Total: €5.00')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Voucher code').fill(' demo-10 ');
  await getButton(page, 'Pay · €5.00').click();
  await expect(getGroup(page, 'Discount: −€0.50')).toBeVisible();
  await phone.setState({ isAirplaneMode: true });
  await expect(getButton(page, 'Pay · €4.50')).toBeDisabled();
});

test('after midnight the Shop and the cart show the remaining validity of a day ticket and offer the next service day, and a double tap adds one ticket', async ({
  backend,
  page,
  phone,
}) => {
  await backend.callFakes('/clock', { time: '2027-01-08T01:10:00+01:00' });
  await phone.launchApp({ link: 'taktline://product/day-1-adult' });
  const warning = getButton(page, /^Only 1 h \d+ min left.*coming day/);
  const nextServiceDayText = getVisibleText(
    page,
    'Valid from today, 03:00 until tomorrow, 03:00',
  );
  await warning.click();
  await expect(nextServiceDayText).toBeVisible();

  await getRadio(page, 'Now').click();
  await expect(warning).toBeVisible();
  await getButton(page, /^Buy now/).dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();
  await warning.click();
  await expect(nextServiceDayText).toBeVisible();
  await expect(getGroup(page, 'Total: €6.58')).toBeVisible();
});
