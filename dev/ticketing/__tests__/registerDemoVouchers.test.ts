import { expect, test } from 'vitest';
import { setUpTicketing, SINGLE_CART } from '../../testing/setUpTicketing';

const fixture = setUpTicketing();

test('seeding again renews a redeemed demo voucher', async () => {
  const rider = await fixture.signInRider();
  const cart = { ...SINGLE_CART, voucherCode: 'DEMOFREE' };
  await rider.createOrder(cart);
  await expect(rider.createOrder(cart)).rejects.toThrow('voucher_invalid');
  await fixture.server.seedDemoVouchers(fixture.server.context.sequelize);
  expect((await rider.createOrder(cart)).order.status).toBe('paid');
});
