import { createMemoryStorage } from '../../../../../dev/fakes/app/createMemoryStorage';
import { createSampleTicket } from '../../../../../dev/fakes/app/samples/sampleTicketing';
import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../dev/fakes/app/samples/sampleTime';
import { createTicketStore, mergeTickets } from '../ticketStore';

const TICKET = createSampleTicket(-10, 80);
const REVOKED_TICKET = { ...TICKET, revokedAt: getSampleInstant(0) };

const mergeLists = (tickets, receivedTickets) =>
  mergeTickets({ tickets, directions: {} }, receivedTickets, SAMPLE_TIME_MS)
    .tickets;

test('an empty sync removes no ticket', () => {
  expect(mergeLists([TICKET], [])).toEqual([TICKET]);
});

test('a revocation is kept in either order of arrival', () => {
  expect(mergeLists([TICKET], [REVOKED_TICKET])).toEqual([REVOKED_TICKET]);
  expect(mergeLists([REVOKED_TICKET], [TICKET])).toEqual([REVOKED_TICKET]);
});

test('only ended tickets beyond the latest 50 are pruned', () => {
  const createTickets = sign =>
    Array.from({ length: 60 }, (_ticket, index) =>
      createSampleTicket(-100, sign * (index + 1)),
    );
  expect(mergeLists(createTickets(1), createTickets(-1))).toEqual([
    ...createTickets(1),
    ...createTickets(-1).slice(0, 50),
  ]);
});

test('one invalid stored ticket leaves the others readable', async () => {
  const state = { tickets: [{ id: 7 }, TICKET], directions: 'invalid' };
  const store = createTicketStore(
    createMemoryStorage({ tickets: JSON.stringify({ state, version: 1 }) }),
  );
  await store.hydrate();
  expect(store.getState()).toEqual({
    tickets: [TICKET],
    directions: {},
    userId: null,
  });
});
