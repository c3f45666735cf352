import fc from 'fast-check';
import { ApiError } from '../../../api/ApiError';
import { createCheckoutFixture } from './createCheckoutFixture';

function updatePendingOrder({ server }, changes) {
  const order = server.getOrders().find(({ status }) => status === 'pending');
  return order && server.updateOrder(order.id, changes);
}

function runOnTrackedOrder(app, operation) {
  const order = app.stores.checkout
    .getState()
    .trackedOrders.findLast(({ status }) => status === 'pending');
  return order && app.checkout[operation](order.id);
}

const ACTIONS = {
  pay: app => app.getCartLines().length > 0 && app.submitCart(),
  retry: app => runOnTrackedOrder(app, 'retryOrder'),
  supersede: app => runOnTrackedOrder(app, 'supersedeOrder'),
  abort: app => runOnTrackedOrder(app, 'abortPayment'),
  foreground: app => app.tickets.resolveOpenOrders(),
  startCapture: app => updatePendingOrder(app, { paymentInProgress: true }),
  completeCapture: app => updatePendingOrder(app, { status: 'paid' }),
  declineCapture: app => updatePendingOrder(app, { status: 'failed' }),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('pay', ...Object.keys(ACTIONS)),
  networkFault: fc.constantFrom(
    null,
    null,
    null,
    'request_lost',
    'response_lost',
  ),
  writesBeforeCrash: fc.option(fc.nat(4), { freq: 2 }),
});

async function runStep(app, { action, networkFault, writesBeforeCrash }) {
  Object.assign(app.faults, {
    nextRequest: networkFault,
    remainingWrites: writesBeforeCrash ?? Infinity,
  });
  try {
    await ACTIONS[action](app);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
  if (writesBeforeCrash !== null) {
    await app.launchApp();
  }
}

test('under lost messages and crashes a cart is paid once and is kept until its ticket is stored', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 30 }),
      async steps => {
        const app = await createCheckoutFixture();
        for (const step of steps) {
          await runStep(app, step);
          expect(
            app.getCartLines().length + app.getTicketIds().length,
          ).toBeGreaterThan(0);
        }
        for (const action of ['pay', 'completeCapture', 'foreground']) {
          await runStep(app, {
            action,
            networkFault: null,
            writesBeforeCrash: null,
          });
        }
        await app.launchApp();
        expect(
          app.getOrderStatuses().filter(status => status === 'paid'),
        ).toHaveLength(1);
        expect(app.getTicketIds()).toHaveLength(1);
        expect(app.getCartLines()).toEqual([]);
      },
    ),
    { seed: 4, numRuns: 1000 },
  );
});
