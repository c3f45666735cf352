import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getHeading,
  getRadio,
  getVisibleText,
  openTab,
} from './support/locators';
import { scanBarcode } from './support/scanBarcode';
import {
  createItem,
  createSignedInRider,
  readSessionToken,
  REDUCED_MOTION,
} from './support/ticketing';

test.use(REDUCED_MOTION);

const DAY_TICKET = /^Day ticket · 1 zone, Valid until tomorrow, 03:00/;

const expectBrightness = (phone, isMaxBrightness) =>
  expect.poll(() => phone.getState()).toMatchObject({ isMaxBrightness });

test.describe('at the pixel density of a phone', () => {
  test.use({ deviceScaleFactor: 2 });

  test('acceptance check 10: in airplane mode with every cache cleared, the barcode of a 60-character non-Latin name verifies', async ({
    backend,
    page,
    phone,
  }) => {
    const holderName = '山田太郎渡辺'.repeat(10);
    const rider = await createSignedInRider(phone, backend, holderName);
    await rider.buyTickets({ items: [createItem('day-1-adult')] });
    await phone.launchApp();
    await expect(getButton(page, DAY_TICKET)).toBeVisible();

    await phone.replaceStorage('storage', {});
    await phone.launchApp({ isAirplaneMode: true });
    await openTab(page, 'Tickets');
    await getButton(page, DAY_TICKET).click();
    const expectedScan = { status: 'valid', ticket: { holderName } };
    await expect
      .poll(() => scanBarcode(page, backend))
      .toMatchObject(expectedScan);
    await getButton(page, 'Ticket barcode').click();
    await expect(getButton(page, 'Close full-screen barcode')).toBeVisible();
    await expectAccessible(page);
    await expect
      .poll(() => scanBarcode(page, backend))
      .toMatchObject(expectedScan);
  });
});

test('acceptance check 12: an ended time ticket is under Expired and off the widget, also with the clock turned back', async ({
  backend,
  page,
  phone,
}) => {
  const rider = await createSignedInRider(phone, backend);
  await rider.buyTickets({ items: [createItem('4-hours-1-adult')] });
  await phone.launchApp({ link: 'taktline://tickets' });
  await expect(getButton(page, /^4 hours · 1 zone, Valid until/)).toBeVisible();
  await expect
    .poll(async () =>
      (await phone.getState()).widgetTimeline.map(entry => entry.items.length),
    )
    .toEqual([1, 3]);

  await phone.setState({ isAirplaneMode: true });
  await phone.changeClock({ advanceMinutes: 245 });
  expect((await phone.getWidgetEntry()).kind).toBe('products');
  await phone.resumeApp();
  await expect(getHeading(page, 'No valid ticket')).toBeVisible();

  await phone.launchApp({
    link: 'taktline://tickets',
    clockOffsetMinutes: -120,
  });
  await expect(getHeading(page, 'No valid ticket')).toBeVisible();
  await expect
    .poll(() => phone.getWidgetEntry())
    .toMatchObject({ kind: 'products' });
  await getRadio(page, 'Expired').click();
  await expectAccessible(page);
  await getButton(page, /^4 hours · 1 zone, Ended today/).click();
  await expect(
    getVisibleText(page, 'This phone’s clock looks wrong'),
  ).toBeVisible();
  await expect(getButton(page, 'Ticket barcode')).toBeVisible();
  await expect(page.getByTestId('security-stripes')).toBeHidden();
  await expectAccessible(page);
});

test('a valid ticket is one tap from launch, animates, pages and holds maximum brightness', async ({
  backend,
  page,
  phone,
}) => {
  const rider = await createSignedInRider(phone, backend);
  await rider.buyTickets({
    items: [createItem('day-1-child'), createItem('day-1-adult')],
  });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.launchApp();
  await getButton(page, DAY_TICKET).click();
  await expect(getVisibleText(page, /^Bought \d+ s ago$/)).toBeVisible();
  const clock = getVisibleText(page, /^08:\d\d:\d\d$/);
  await expect(clock).not.toHaveText(await clock.innerText());
  const stripes = page.getByTestId('security-stripes');
  await expect(stripes).not.toHaveAttribute(
    'style',
    await stripes.getAttribute('style'),
  );
  await expectAccessible(page);

  const band = getButton(page, /^Valid, .* left$/);
  await band.hover();
  await page.mouse.down();
  await expect(band).toHaveCSS('background-color', 'rgb(21, 128, 61)');
  await page.mouse.up();
  await getButton(page, 'Next ticket').click();
  await expect(getVisibleText(page, '2 of 2 · Child')).toBeVisible();

  await expectBrightness(phone, true);
  await phone.setForeground(false);
  await expectBrightness(phone, false);
  await phone.setForeground(true);
  await expectBrightness(phone, true);
  await getButton(page, 'Back').click();
  await expectBrightness(phone, false);
});

test('a ticket survives a corrupt cache, a failed sync, an expired session and a rendering error', async ({
  allowedConsoleErrors,
  backend,
  page,
  phone,
}) => {
  const rider = await createSignedInRider(phone, backend);
  const { tickets } = await rider.buyTickets({
    items: [createItem('day-1-adult')],
  });
  await phone.launchApp();
  await expect(getButton(page, DAY_TICKET)).toBeVisible();
  await expect
    .poll(() => phone.readStorage('storage'))
    .toHaveProperty('query-cache');
  expect(JSON.stringify(await phone.readStorage('storage'))).not.toMatch(
    new RegExp(`${tickets[0].id}|${rider.email}`),
  );

  allowedConsoleErrors.push(/status of 500/);
  await page.route('**/api/tickets', route => route.fulfill({ status: 500 }));
  await phone.replaceStorage('storage', {
    'query-cache': '{"clientState":',
    cart: '[]',
  });
  await phone.launchApp({ link: 'taktline://tickets' });
  await expect(
    getButton(page, /^Your tickets could not be updated/),
  ).toBeVisible();
  await expect(getButton(page, DAY_TICKET)).toBeVisible();

  await page.unrouteAll();
  const token = await readSessionToken(phone);
  await rider.sendRequest(
    'POST',
    '/auth/sign-out',
    {},
    { authorization: `Bearer ${token}` },
  );
  await phone.resumeApp();
  await expect(
    getButton(page, /^Sign in again to update your tickets/),
  ).toBeVisible();

  // The end of this product's validity is outside the range of `Date`.
  const { products } = await backend.callApi('/products');
  await page.route('**/api/products', route =>
    route.fulfill({
      json: { products: [{ ...products[0], durationMinutes: 1e12 }] },
    }),
  );
  await phone.replaceStorage('storage', {});
  await phone.launchApp({ link: `taktline://ticket/${tickets[0].id}` });
  await expect(getButton(page, 'Ticket barcode')).toBeVisible();
  allowedConsoleErrors.push(/RangeError/);
  await phone.openLink(`taktline://product/${products[0].id}`);
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, DAY_TICKET).click();
  await expect(getButton(page, 'Ticket barcode')).toBeVisible();
});
