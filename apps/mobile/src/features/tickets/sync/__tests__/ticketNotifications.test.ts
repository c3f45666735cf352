import { createFakeApp } from '../../../../../../../dev/fakes/app/createFakeApp';
import {
  createSampleTicket,
  SAMPLE_REFUNDED_ORDER,
} from '../../../../../../../dev/fakes/app/samples/sampleTicketing';
import { getSampleInstant } from '../../../../../../../dev/fakes/app/samples/sampleTime';
import { announceOrderOutcome } from '../announceOrderOutcome';
import { syncTicketReminders } from '../syncTicketReminders';

let app;
beforeEach(async () => {
  app = createFakeApp({ phoneState: { notificationPermission: 'granted' } });
  await app.services.hydrateStores();
});

async function scheduleReminders(tickets) {
  await app.services.stores.tickets.updateState(() => ({ tickets }));
  await syncTicketReminders(app.services);
  const { formatDateAndTime } = app.services.getFormatter();
  return app.phone
    .getState()
    .notifications.map(
      ({ triggerTimeMs, title }) =>
        `${formatDateAndTime(triggerTimeMs)}: ${title}`,
    );
}

test.each([
  [
    'a single 10 minutes ahead',
    createSampleTicket(0, 90),
    '7 Jan, 09:20: Your ticket ends today, 09:30',
  ],
  [
    'a day ticket in the evening',
    createSampleTicket(0, 19 * 60, { kind: 'day' }),
    '7 Jan, 21:00: Your ticket ends tomorrow, 03:00',
  ],
  [
    'a day ticket bought at 22:00 at midnight',
    createSampleTicket(14 * 60, 19 * 60, { kind: 'day' }),
    '8 Jan, 00:00: Your ticket ends today, 03:00',
  ],
  [
    'a weekly ticket one day ahead',
    createSampleTicket(0, 7 * 24 * 60, { kind: 'time' }),
    '13 Jan, 08:00: Your ticket ends tomorrow, 08:00',
  ],
])('reminds of %s', async (_case, ticket, expected) => {
  expect(await scheduleReminders([ticket])).toEqual([expected]);
});

test('tickets that end together share a reminder, and a passed one is not repeated', async () => {
  const tickets = [
    createSampleTicket(0, 90),
    createSampleTicket(0, 90, { id: 'second' }),
    createSampleTicket(-85, 5),
  ];
  expect(await scheduleReminders(tickets)).toHaveLength(1);
});

test('a refund or the setting cancels the reminder', async () => {
  const ticket = createSampleTicket(60, 300);
  await scheduleReminders([ticket]);
  expect(
    await scheduleReminders([{ ...ticket, revokedAt: getSampleInstant(0) }]),
  ).toEqual([]);
  await scheduleReminders([ticket]);
  await app.services.stores.settings.updateState(() => ({
    hasTicketNotifications: false,
  }));
  expect(await scheduleReminders([ticket])).toEqual([]);
});

test('an automatic refund is announced with its amount', async () => {
  await announceOrderOutcome(app.services, {
    order: SAMPLE_REFUNDED_ORDER,
    tickets: [],
  });
  expect(app.phone.getState().notifications).toMatchObject([
    {
      title: '€2.82 goes back to your PayPal account',
      url: 'taktline://tickets',
    },
  ]);
});
