import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getGroup,
  getHeading,
  getRadio,
  getVisibleText,
  submitDialog,
} from './support/locators';
import {
  createItem,
  createSignedInRider,
  payCart,
  REDUCED_MOTION,
} from './support/ticketing';

test.use(REDUCED_MOTION);

test('an upcoming ticket is refunded at its share, and a refund on a second device shows here', async ({
  backend,
  page,
  phone,
}) => {
  const rider = await createSignedInRider(phone, backend);
  const { code: voucherCode } = await backend.callFakes('/vouchers', {
    type: 'percent',
    value: 50,
  });
  const item = {
    ...createItem('day-1-adult', '2027-01-09T02:00:00Z'),
    quantity: 2,
  };
  const { order, tickets } = await rider.buyTickets({
    items: [item],
    voucherCode,
  });
  await phone.launchApp({ link: `taktline://ticket/${tickets[0].id}` });
  await expect(getVisibleText(page, 'Not valid yet')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Refund ticket').click();
  await expect(page.getByRole('dialog')).toContainText('You get €3.29 back');
  await submitDialog(page, 'Refund ticket');
  await expect(getVisibleText(page, /^Refunded$/)).toBeVisible();
  await expect(getButton(page, 'Ticket barcode')).toBeHidden();

  await rider.sendRequest('POST', `/tickets/${tickets[1].id}/refund`, {});
  await phone.openLink('taktline://tickets');
  await getRadio(page, 'Expired').click();
  await expect(getButton(page, 'Day ticket · 1 zone, Refunded')).toHaveCount(2);
  await expect
    .poll(async () => (await phone.getState()).widgetTimeline)
    .toMatchObject([{ kind: 'products' }]);
  await expect
    .poll(
      async () =>
        (await backend.callFakes('/paypal/ledger')).find(
          ({ id }) => id === order.paymentId,
        ).capture.refunds,
    )
    .toMatchObject([{ amountCents: 329 }, { amountCents: 329 }]);
});

test('"Buy again" repeats an order from the history and a ticket from its view, and a voucher above the total needs no payment page', async ({
  backend,
  page,
  phone,
}) => {
  const rider = await createSignedInRider(phone, backend);
  await rider.buyTickets({
    items: [
      createItem('single-2-adult'),
      { ...createItem('single-2-child'), quantity: 2 },
    ],
  });
  await backend.callFakes('/clock', { advanceMinutes: 120 });
  await phone.launchApp();
  await getButton(page, 'Account').click();
  await getButton(page, 'Order history').click();
  await expect(getVisibleText(page, /^Receipt /)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Buy again, 1 × Single · 2 zones, 2 × /).click();
  await expect(getGroup(page, 'Total: €7.52')).toBeVisible();
  await payCart(page);
  await expect(getHeading(page, 'Your 3 tickets are ready')).toBeVisible();

  await getButton(page, 'Show ticket').click();
  await getButton(page, 'Buy again').click();
  await expect(getGroup(page, 'Total: €3.76')).toBeVisible();

  const { code } = await backend.callFakes('/vouchers', {
    type: 'amount',
    value: 500,
  });
  await page.getByLabel('Voucher code').fill(code);
  await getButton(page, 'Apply').click();
  await expect(
    getVisibleText(page, '€1.24 of this voucher would be lost'),
  ).toBeVisible();
  await getButton(page, 'Pay · €0.00').click();
  await expect(getHeading(page, 'Your ticket is ready')).toBeVisible();
});
