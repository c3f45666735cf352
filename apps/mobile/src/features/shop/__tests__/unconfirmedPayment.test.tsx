import { screen } from '@testing-library/react-native';
import { createFakeApp } from '../../../../../../dev/fakes/app/createFakeApp';
import {
  createSampleOrder,
  createSampleTicket,
  SAMPLE_PROFILE,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { pressElement } from '../../../../__tests__/pressElement';
import {
  advanceTimers,
  renderOnPhone,
} from '../../../../__tests__/renderOnPhone';
import { App } from '../../../../App';

async function openPendingOrder(approvalUrl) {
  const order = createSampleOrder({ paymentInProgress: !approvalUrl });
  const response = { order, approvalUrl, tickets: [] };
  const { services, requests } = createFakeApp({
    responses: { '/orders/order-1': response },
  });
  await services.stores.session.updateState(() => ({
    token: 'token',
    profile: SAMPLE_PROFILE,
  }));
  await services.stores.checkout.updateState(() => ({
    trackedOrders: [order],
  }));
  await renderOnPhone(<App services={services} />);
  await pressElement('tab', 'Tickets');
  await pressElement('button', /^Payment not confirmed yet/);
  return { requests, response };
}

test('after 60 s the result says that the payment is not confirmed, and Try again finds the same order paid', async () => {
  const { requests, response } = await openPendingOrder(null);
  await advanceTimers(58_000);
  expect(
    screen.getByRole('heading', { name: 'Confirming your payment' }),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Buy anyway' })).toBeNull();
  await advanceTimers(2000);
  expect(
    screen.getByRole('heading', { name: 'Payment not confirmed yet' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy anyway' })).toBeVisible();

  response.order = createSampleOrder({ status: 'paid' });
  response.tickets = [createSampleTicket(0, 90)];
  await pressElement('button', 'Try again');
  expect(
    screen.getByRole('heading', { name: 'Your ticket is ready' }),
  ).toBeVisible();
  expect(requests.filter(({ method }) => method === 'post')).toEqual([]);
});

test('an order that still needs approval is continued within seconds, without a new order', async () => {
  const { requests } = await openPendingOrder('https://paypal.example/approve');
  await advanceTimers(1000);
  expect(screen.queryByRole('button', { name: 'Continue payment' })).toBeNull();
  await advanceTimers(4000);
  await pressElement('button', 'Continue payment');
  expect(screen.getByRole('heading', { name: 'Payment' })).toBeVisible();
  expect(requests.filter(({ method }) => method === 'post')).toEqual([]);
});
