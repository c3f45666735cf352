import { createSampleTicket } from '../../../../../dev/fakes/app/samples/sampleTicketing';
import { SAMPLE_TIME_MS } from '../../../../../dev/fakes/app/samples/sampleTime';
import { groupTickets } from '../groupTickets';

test('valid tickets ascend by end with adults first, upcoming ones by start, and expired ones descend by end', () => {
  const expected = {
    valid: [
      createSampleTicket(-5, 10),
      createSampleTicket(-5, 10, { passenger: 'child' }),
      createSampleTicket(-10, 20),
    ],
    upcoming: [createSampleTicket(10, 90), createSampleTicket(20, 30)],
    expired: [createSampleTicket(-90, -10), createSampleTicket(-30, -20)],
  };
  expect(
    groupTickets(Object.values(expected).flat().reverse(), SAMPLE_TIME_MS),
  ).toEqual(expected);
});
