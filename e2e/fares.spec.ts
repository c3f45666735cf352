import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getGroup,
  getRadio,
  getVisibleText,
  openTab,
  submitDialog,
} from './support/locators';
import { selectPlace } from './support/plannerActions';
import {
  createItem,
  createSignedInRider,
  getPaymentButton,
  REDUCED_MOTION,
} from './support/ticketing';

test.use(REDUCED_MOTION);

const createSearchLink = (fromId, toId) =>
  `taktline://search?from=stop:${fromId}&to=stop:${toId}`;

test('a ticket is planned, bought in 4 taps and shown by roles and labels alone, and covers only its direction', async ({
  backend,
  page,
  phone,
}) => {
  await createSignedInRider(phone, backend);
  await phone.launchApp();
  await selectPlace(page, 'From', 'Mill Bridge');
  await selectPlace(page, 'To', 'Hospital Gate');
  await getButton(page, 'Search').click();
  await getButton(page, /2 zones, €3.76$/)
    .nth(1)
    .click();

  for (const buttonName of [
    'Buy ticket · €3.76',
    /^Single, .*€3.76/,
    'Buy now · €3.76',
    'Pay · €3.76',
  ]) {
    await getButton(page, buttonName).click();
  }
  await getPaymentButton(page, 'Pay').click();
  await getButton(page, 'Show ticket').click();
  await expect(getGroup(page, 'Zones: 2')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Plan');
  await getButton(page, /Your ticket covers this$/)
    .first()
    .click();
  await getButton(page, 'Show ticket').click();
  await expect(getButton(page, 'Ticket barcode')).toBeVisible();

  await phone.openLink(createSearchLink('hospital-gate', 'mill-bridge'));
  await expect(getButton(page, /2 zones, €3.76$/).first()).toBeVisible();
  await expect(getButton(page, /Your ticket/)).toHaveCount(0);
});

test('a journey shows how long before its arrival the ticket ends', async ({
  backend,
  page,
  phone,
}) => {
  const { journeys } = await backend.callApi(
    '/journeys?from=stop:mill-bridge&to=stop:lakeside&modes=bus&time=2027-01-07T13:00:00Z',
  );
  const arrivalMs = Date.parse(
    journeys[0].legs.findLast(leg => leg.mode !== 'walk').plannedEnd,
  );
  const rider = await createSignedInRider(phone, backend);
  await rider.buyTickets({
    items: [
      createItem(
        '4-hours-6-adult',
        new Date(arrivalMs - (240 + 12) * 60_000).toISOString(),
      ),
    ],
  });
  await phone.launchApp({
    link: `taktline://journey/${encodeURIComponent(journeys[0].id)}`,
  });
  await expect(
    getVisibleText(page, 'Your ticket ends 12 min before you arrive'),
  ).toBeVisible();

  await getButton(page, /^Buy ticket/).click();
  await getButton(page, /^Single, /).click();
  await expect(page.getByRole('dialog')).toContainText(
    'This ticket would end before your connection does',
  );
  await expectAccessible(page);
  await submitDialog(page, 'Close');
  await expectAccessible(page);
  await getButton(page, /^4 hours, /).click();
  await expect(page.getByRole('dialog')).toContainText(
    /Valid from today, 1[34]:\d\d until/,
  );
  await expect(page.getByRole('dialog')).not.toContainText('This ticket would');
});

test('the cheapest tickets for a group go into the cart in one tap, and a return single is offered later', async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    link: createSearchLink('mill-bridge', 'hospital-gate'),
  });
  await getButton(page, /2 zones, €3.76$/)
    .nth(1)
    .click();
  await getButton(page, /^Cheapest tickets/).click();
  await getButton(page, 'Adults: one more').click();
  await getButton(page, 'Children: one more').click();
  await getRadio(page, 'Return').click();
  await expect(getVisibleText(page, '2 × 4 hours · 2 zones')).toBeVisible();
  await expect(
    getVisibleText(page, 'You save €2.65 compared with single tickets'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Return time').fill('18:00');
  await expect(getGroup(page, 'Total: €18.80')).toBeVisible();
  await getButton(page, 'Add to cart · €9.40').click();
  await expect(getButton(page, 'Pay · €9.40')).toBeVisible();

  await getButton(page, 'Empty cart').click();
  await submitDialog(page, 'Empty cart');
  await getButton(page, 'Go to Shop').click();
  await expect(
    getVisibleText(page, 'For your trip today, 18:00'),
  ).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Add to cart').click();
  await expect(getButton(page, 'Pay · €9.40')).toBeVisible();
});
