import { act, screen } from '@testing-library/react-native';
import { createFakeApp } from '../../../../../../dev/fakes/app/createFakeApp';
import {
  createSampleTicket,
  SAMPLE_PROFILE,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { pressElement } from '../../../../__tests__/pressElement';
import {
  advanceTimers,
  renderOnPhone,
} from '../../../../__tests__/renderOnPhone';
import { App } from '../../../../App';

const TICKET = createSampleTicket(-10, 80);

async function createSignedInApp(options) {
  const app = createFakeApp(options);
  const { stores } = app.services;
  await stores.session.updateState(() => ({
    token: 'token',
    profile: SAMPLE_PROFILE,
  }));
  await stores.tickets.updateState(() => ({ tickets: [TICKET] }));
  return app;
}

test('a sync that finishes after sign-out stores nothing', async () => {
  const { services } = await createSignedInApp({
    responses: { '/tickets': { tickets: [TICKET] } },
  });
  await Promise.allSettled([
    services.ticketing.tickets.syncTickets(),
    services.ticketing.account.signOut(),
  ]);
  expect(services.stores.tickets.getState().tickets).toEqual([]);
  expect(services.stores.session.getState()).toMatchObject({
    token: null,
    profile: null,
  });
});

test('after a rendering error the barcode is still reachable and the app restarts without its launch link', async () => {
  const { services, phone } = await createSignedInApp({
    initialUrl: 'taktline://product/',
  });
  await renderOnPhone(<App services={services} />);

  // React reports the caught error through `console.error`.
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  await act(() => services.stores.cart.updateState(() => ({ lines: null })));
  consoleError.mockClear();
  await advanceTimers();
  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeVisible();

  await pressElement('button', /^Single · 1 zone/);
  expect(screen.getByRole('button', { name: 'Ticket barcode' })).toBeVisible();
  expect(phone.getState().isMaxBrightness).toBe(true);

  await services.stores.cart.updateState(() => ({ lines: [] }));
  await pressElement('button', 'Back');
  await pressElement('button', 'Try again');
  expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected();
});
