import { expect, test } from 'vitest';
import { createTestPlanner } from './support/createTestPlanner';
import { describeJourney } from './support/describeJourney';

const SCHEDULES = { T1: 'A 08:00, B 08:10', T2: 'B 08:15, C 08:25' };

async function planTestJourney() {
  const planner = await createTestPlanner(SCHEDULES);
  return { planner, journey: planner.planPage('A', 'C', '07:00').journeys[0] };
}

test('keeps the id and reports a missed transfer as negative slack', async () => {
  const { planner, journey } = await planTestJourney();
  expect(journey.legs.map(leg => leg.slackSeconds)).toEqual([null, 300]);
  planner.applyUpdates({ T1: { delayMinutes: 7 } });
  expect(planner.refreshJourney(journey.id)).toMatchObject({
    id: journey.id,
    departRealtime: '2027-01-13T07:07:00Z',
    legs: [{ slackSeconds: null }, { slackSeconds: -120 }],
  });
});

test.each([{ status: 'cancelled' }, { skippedStopId: 'C' }])(
  'marks the leg as cancelled after %o',
  async update => {
    const { planner, journey } = await planTestJourney();
    planner.applyUpdates({ T2: update });
    expect(describeJourney(planner.refreshJourney(journey.id))).toBe(
      'A 08:00 T1 08:10 B > B 08:15 T2 08:25 C cancelled',
    );
  },
);

test('resolves an id after an import that changed indexes and times', async () => {
  const { journey } = await planTestJourney();
  const planner = await createTestPlanner({
    other: 'X 07:00, C 07:10',
    T2: 'B 08:16, C 08:26',
    T1: 'X 07:50, A 08:00, B 08:10',
  });
  expect(describeJourney(planner.refreshJourney(journey.id))).toBe(
    'A 08:00 T1 08:10 B > B 08:16 T2 08:26 C',
  );
});

test('reports journey_not_found after an import that removed a trip', async () => {
  const { journey } = await planTestJourney();
  const planner = await createTestPlanner({
    T1: SCHEDULES.T1,
    T3: SCHEDULES.T2,
  });
  expect(() => planner.refreshJourney(journey.id)).toThrow(
    expect.objectContaining({ statusCode: 404, code: 'journey_not_found' }),
  );
});
