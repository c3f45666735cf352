import { JourneyResponseSchema } from '@taktline/core';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { compactJourney } from '../records/compactJourney';
import { createTestPlanner } from './support/createTestPlanner';

test.each([
  { cancelled: true },
  { plannedPlatform: '2' },
  { realtimeArrival: '2027-01-13T07:06:00Z' },
  { realtimeDeparture: '2027-01-13T07:06:00Z' },
])(
  'the schema restores a compact journey with %o at one stop',
  async realtimeFields => {
    const planner = await createTestPlanner({
      'T1-1': 'A 08:00, B 08:05, C 08:10',
    });
    const [journey] = planner.planPage('A', 'C', '08:00', {}).journeys;
    Object.assign(journey.legs[0].stopTimes[1], realtimeFields);
    const compactRecord = compactJourney(journey);
    expect(compactRecord.legs[0].stopTimes[0]).not.toHaveProperty('cancelled');
    expect(v.parse(JourneyResponseSchema, { journey: compactRecord })).toEqual({
      journey,
    });
  },
);
