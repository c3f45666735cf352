import { expect, type Page } from '@playwright/test';
import { createRiderClient } from '../../dev/ticketing/createRiderClient';
import type { Backend } from './Backend';
import { getButton, getHeading, submitDialog } from './locators';
import type { Phone } from './Phone';

/** For `test.use`. Rendering the sheets' transitions and the ticket's stripes takes much of a test's time. */
export const REDUCED_MOTION = {
  contextOptions: { reducedMotion: 'reduce' },
} as const;

/** Stores a new account's session in the phone's keychain. The returned client is that rider's second device. */
export async function createSignedInRider(
  phone: Phone,
  backend: Backend,
  name?: string,
) {
  const rider = createRiderClient(backend.urls);
  await rider.signIn(name);
  const state = await backend.callApi('/auth/verify', {
    email: rider.email,
    code: await rider.requestSignInCode(),
  });
  await phone.replaceStorage('secureStorage', {
    session: JSON.stringify({ state, version: 1 }),
  });
  return rider;
}

export async function readSessionToken(phone: Phone): Promise<string> {
  const { session } = await phone.readStorage('secureStorage');
  return JSON.parse(session).state.token;
}

export const createItem = (
  productId: string,
  validFrom: string | null = null,
) => ({ productId, quantity: 1, validFrom });

export const getPaymentButton = (page: Page, name: string) =>
  page
    .getByTitle('Web view')
    .contentFrame()
    .getByRole('button', { name, exact: true });

/** Launches the app through the product's link, as the widget does, and ends in the cart. */
export async function launchWithCart(
  page: Page,
  phone: Phone,
  productId: string,
) {
  await phone.launchApp({ link: `taktline://product/${productId}` });
  await submitDialog(page, /^Buy now/);
  await expect(getHeading(page, 'Cart')).toBeVisible();
}

export async function payCart(page: Page, paymentButtonName = 'Pay') {
  await getButton(page, /^Pay · /).click();
  await getPaymentButton(page, paymentButtonName).click();
}
