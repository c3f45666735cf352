import { randomUUID } from 'node:crypto';
import { submitApproval } from '../dev/ticketing/createRiderClient';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getHeading,
  getRadio,
  getVisibleText,
  openTab,
  submitDialog,
} from './support/locators';
import {
  createSignedInRider,
  getPaymentButton,
  launchWithCart,
  payCart,
  REDUCED_MOTION,
} from './support/ticketing';

test.use(REDUCED_MOTION);

async function getOrderStatuses(rider) {
  const { body } = await rider.sendRequest('GET', '/orders');
  return body.orders.map(order => order.status).sort();
}

test('acceptance check 7: Pay asks a guest to sign in and then continues to the payment', async ({
  backend,
  page,
  phone,
}) => {
  const email = `${randomUUID()}@example.org`;
  await launchWithCart(page, phone, 'single-1-adult');
  await getButton(page, 'Pay · €2.82').click();
  await page.getByLabel('Email address').fill(email.toUpperCase());
  await getButton(page, 'Send code').click();

  await expect(getHeading(page, 'Check your email')).toBeVisible();
  const code = await backend.getSignInCode(email);
  await page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('This code is wrong');
  await expectAccessible(page);
  await page
    .getByLabel('6-digit code')
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel('Full name').fill('A');
  await getButton(page, 'Save and continue').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 2 to 60 characters.');
  await expectAccessible(page);
  await page.getByLabel('Full name').fill('Sample Rider');
  await getButton(page, 'Save and continue').click();
  await expect(getPaymentButton(page, 'Pay')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 8: a paid ticket is under Valid and on the widget, and the cart is empty', async ({
  backend,
  page,
  phone,
}) => {
  await createSignedInRider(phone, backend);
  await launchWithCart(page, phone, 'single-1-adult');
  await payCart(page);
  await expect(getHeading(page, 'Your ticket is ready')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Remind me before it ends').click();
  await getButton(page, 'Back').click();

  await expect(getRadio(page, 'Valid (1)')).toBeChecked();
  await expect(
    getButton(page, /^Single · 1 zone, Valid until today, 09:3\d/),
  ).toBeVisible();
  await expect
    .poll(() => phone.getWidgetEntry())
    .toMatchObject({ kind: 'tickets', items: [{ title: 'Single · 1 zone' }] });
  await openTab(page, 'Shop');
  await getButton(page, 'Cart').click();
  await expect(getHeading(page, 'Your cart is empty')).toBeVisible();

  await phone.changeClock({ advanceMinutes: 81 });
  await expect
    .poll(() => phone.getDeliveredNotifications())
    .toMatchObject([
      { title: expect.stringMatching(/^Your ticket ends today, 09:3\d/) },
    ]);
});

test('acceptance check 9: a refused payment fails the order, keeps the cart and offers a retry', async ({
  backend,
  page,
  phone,
}) => {
  const rider = await createSignedInRider(phone, backend);
  await launchWithCart(page, phone, 'single-1-adult');
  await payCart(page, 'Refuse payment');
  await expect(
    getVisibleText(page, /PayPal refused the payment.*Your cart is kept/),
  ).toBeVisible();
  expect(await getOrderStatuses(rider)).toEqual(['failed']);
  await expectAccessible(page);

  await getButton(page, 'Try again').click();
  await getPaymentButton(page, 'Cancel').click();
  await expect(getHeading(page, 'Payment cancelled')).toBeVisible();
  await getButton(page, 'Back to cart').click();
  // A rejected code that stays in the field does not block Pay.
  await page.getByLabel('Voucher code').fill('DEMOEXPIRED');
  await getButton(page, 'Apply').click();
  await expect(page.getByRole('alert')).toHaveText('Code not valid');
  await payCart(page);
  await expect(getHeading(page, 'Your ticket is ready')).toBeVisible();
  expect(await getOrderStatuses(rider)).toEqual([
    'cancelled',
    'failed',
    'paid',
  ]);
});

test('a pending payment survives a restart and is announced when it is confirmed', async ({
  backend,
  page,
  phone,
}) => {
  await createSignedInRider(phone, backend);
  await launchWithCart(page, phone, 'single-1-adult');
  await payCart(page, 'Leave pending');
  await expect(getHeading(page, 'Confirming your payment')).toBeVisible();
  await expectAccessible(page);

  await phone.launchApp({
    link: 'taktline://tickets',
    notificationPermission: 'granted',
  });
  await expect(getButton(page, /^Payment not confirmed yet/)).toBeVisible();
  await expectAccessible(page);
  await phone.setForeground(false);
  await backend.callFakes('/paypal/pending-captures', { status: 'COMPLETED' });
  await expect
    .poll(async () => {
      await phone.runBackgroundFetch();
      return phone.getDeliveredNotifications();
    })
    .toMatchObject([{ title: 'Payment confirmed' }]);
  await phone.setForeground(true);
  await expect(getRadio(page, 'Valid (1)')).toBeChecked();
  await openTab(page, 'Shop');
  await expect(getButton(page, 'Cart')).toBeVisible();
});

test('"Buy anyway" supersedes a pending payment, whose refund is then reported', async ({
  backend,
  page,
  phone,
}) => {
  await createSignedInRider(phone, backend);
  await launchWithCart(page, phone, 'single-1-adult');
  await payCart(page, 'Leave pending');
  await getButton(page, 'Back to cart').click();
  await getButton(page, 'Pay · €2.82').click();
  await getButton(page, 'Buy anyway').click();
  await submitDialog(page, 'Buy anyway');
  await getPaymentButton(page, 'Pay').click();
  await expect(getHeading(page, 'Your ticket is ready')).toBeVisible();

  await backend.callFakes('/paypal/pending-captures', { status: 'COMPLETED' });
  await getButton(page, 'Back').click();
  await expect(getRadio(page, 'Valid (1)')).toBeChecked();
  await getButton(page, /^€2.82 goes back to your PayPal account/).click();
  await expect(getVisibleText(page, /^€2.82 (being )?refunded/)).toBeVisible();
});

test('a changed price needs a second confirmation, and a payment in the browser completes on return', async ({
  backend,
  page,
  phone,
}) => {
  const rider = await createSignedInRider(phone, backend);
  const { products } = await backend.callApi('/products');
  const staleProducts = products.map(product => ({
    ...product,
    mobilePriceCents: 250,
  }));
  await page.route('**/products', route =>
    route.fulfill({ json: { products: staleProducts } }),
  );
  await launchWithCart(page, phone, 'single-1-adult');
  await page.unrouteAll();
  await getButton(page, 'Pay · €2.50').click();
  await expect(getVisibleText(page, /^The price has changed/)).toBeVisible();
  expect(await getOrderStatuses(rider)).toEqual([]);

  await getButton(page, 'Pay · €2.82').click();
  await getButton(page, 'Open in browser').click();
  const returnUrl = await submitApproval({
    approvalUrl: (await phone.getState()).systemRequests[0].value,
  });
  await phone.resumeApp();
  await expect(getVisibleText(page, /^You paid €2.82/)).toBeVisible();

  await page.goto(returnUrl);
  await expect(getHeading(page, 'Payment complete')).toBeVisible();
  await expectAccessible(page);
});
