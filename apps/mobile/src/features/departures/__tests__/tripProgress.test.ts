import { MINUTE_MS } from '@taktline/core';
import { SAMPLE_TRIP } from '../../../../../../dev/fakes/app/samples/sampleDepartures';
import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../../dev/fakes/app/samples/sampleTime';
import { findNextStopIndex, findSectionIndexes } from '../utils/tripProgress';

const LOOP_STOP_TIMES = [...'abcabc'].map((stopId, index) => ({
  stopId,
  plannedDeparture: getSampleInstant(index),
}));

test('the planned time selects the visit of a stop that a trip calls at twice', () => {
  expect(
    findSectionIndexes(LOOP_STOP_TIMES, {
      fromStopId: 'a',
      plannedDeparture: getSampleInstant(3),
      toStopId: 'b',
    }),
  ).toEqual({ fromIndex: 3, toIndex: 4 });
});

test('the boarding stop is found after a platform change', () => {
  expect(
    findSectionIndexes(LOOP_STOP_TIMES, {
      fromStopId: 'old',
      plannedDeparture: getSampleInstant(2),
    }),
  ).toEqual({ fromIndex: 2, toIndex: 5 });
});

test('the next stop follows predicted times and is never a skipped one', () => {
  const findIndex = minutes =>
    findNextStopIndex(
      SAMPLE_TRIP.stopTimes,
      SAMPLE_TIME_MS + minutes * MINUTE_MS,
    );
  expect([-5, 2, 4, 30].map(findIndex)).toEqual([0, 1, 3, -1]);
});
