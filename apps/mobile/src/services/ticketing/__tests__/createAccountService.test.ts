import { createFakeApp } from '../../../../../../dev/fakes/app/createFakeApp';
import { createMemoryStorage } from '../../../../../../dev/fakes/app/createMemoryStorage';
import {
  createSampleOrder,
  createSampleTicket,
  SAMPLE_PROFILE,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { getCartItems } from '../../../store/cartLines';

const TICKET = createSampleTicket(-10, 80);
const OTHER_PROFILE = { ...SAMPLE_PROFILE, uid: 'other-user' };

let app;
let responses;
let secureStorage;

async function launchApp() {
  app = createFakeApp({ responses, secureStorage });
  await app.services.hydrateStores();
}

function signIn(profile, token) {
  responses['/auth/verify'] = { token, profile };
  return app.services.ticketing.account.signIn(profile.email, '123456');
}

const getTickets = () => app.services.stores.tickets.getState().tickets;

beforeEach(async () => {
  responses = { '/tickets': { tickets: [TICKET] } };
  secureStorage = createMemoryStorage();
  await launchApp();
  await signIn(SAMPLE_PROFILE, 'first-token');
  await app.services.ticketing.tickets.syncTickets();
});

test.each([
  ['the same account keeps', SAMPLE_PROFILE, [TICKET]],
  ['another account does not get', OTHER_PROFILE, []],
])(
  'after an expired session, %s the stored tickets',
  async (_name, profile, expectedTickets) => {
    await app.services.stores.session.updateState(() => ({ token: null }));
    await signIn(profile, 'second-token');
    await launchApp();
    expect(getTickets()).toEqual(expectedTickets);
  },
);

test('tickets that a failed write left behind at sign-out do not reach the next account', async () => {
  const storedTickets = await secureStorage.getItem('tickets');
  await app.services.ticketing.account.signOut();
  await secureStorage.setItem('tickets', storedTickets);
  await launchApp();
  await signIn(OTHER_PROFILE, 'second-token');
  expect(getTickets()).toEqual([]);
});

test('the token of an offline sign-out is revoked after a restart, and the next session is not', async () => {
  await app.services.ticketing.account.signOut();
  await expect(
    app.services.ticketing.account.revokeTokens(),
  ).rejects.toMatchObject({ code: 'no_connection' });
  await launchApp();
  await signIn(OTHER_PROFILE, 'second-token');
  responses['/auth/sign-out'] = '';
  await app.services.ticketing.account.revokeTokens();
  expect(
    app.requests
      .filter(({ url }) => url === '/auth/sign-out')
      .map(({ headers }) => headers.Authorization),
  ).toEqual(['Bearer first-token']);
  expect(await secureStorage.getItem('session')).not.toContain('first-token');
  expect(app.services.stores.session.getState().token).toBe('second-token');
});

test('sign-out removes the voucher and the units of a started capture from the cart', async () => {
  const { cart, checkout } = app.services.stores;
  const order = createSampleOrder({ paymentInProgress: true });
  const [orderedItem] = getCartItems(order.items);
  const otherItem = { ...orderedItem, productId: 'other-product' };
  await checkout.updateState(() => ({ trackedOrders: [order] }));
  await cart.updateState(() => ({
    lines: [orderedItem, otherItem],
    voucher: { code: 'TEN', type: 'percent', value: 10 },
  }));
  await app.services.ticketing.account.signOut();
  expect(cart.getState()).toMatchObject({ lines: [otherItem], voucher: null });
});
