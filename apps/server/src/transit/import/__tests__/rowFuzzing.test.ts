import { RegionSchema } from '@taktline/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { OperatorError } from '../../../OperatorError';
import { describeCoverage } from '../../region/describeCoverage';
import { readPlannedTrip } from '../../timetable/readTripInstance';
import { getStopName } from '../../timetable/stationRecords';
import { SAMPLE_FEED } from './sampleFeed';

const RUN_COUNT = 1000;
const FEED = {
  ...SAMPLE_FEED,
  frequencies:
    'trip_id,start_time,end_time,headway_secs\nt2,06:00:00,06:10:00,300\n',
};
const BOUNDARY_VALUES = [
  '',
  ' ',
  '"',
  ',',
  '\n',
  '\r',
  '\0',
  '-1',
  '0',
  '1',
  '2',
  '4',
  '90',
  '180',
  '1e99',
  'NaN',
  'Infinity',
  '2147483648',
  '__proto__',
  '00:00:00',
  '999:00:00',
  '00000101',
  '99991231',
  'A',
  'B',
  'S',
  't1',
  't2',
];

const mutationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(FEED)),
  tokenIndex: fc.noBias(fc.nat()),
  value: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  ),
});

function applyMutation(tables, { name, tokenIndex, value }) {
  const bodyOffset = tables[name].indexOf('\n') + 1;
  const tokens = tables[name].slice(bodyOffset).split(/([,\n])/);
  return {
    ...tables,
    [name]:
      tables[name].slice(0, bodyOffset) +
      tokens.with(tokenIndex % tokens.length, value).join(''),
  };
}

function expectConsistentSnapshot(snapshot) {
  const { timetable } = snapshot;
  v.parse(v.partial(RegionSchema), describeCoverage(snapshot));
  for (const tripIndex of timetable.trips.idIndexes.subarray(0, 5).keys()) {
    const { stopTimes } = readPlannedTrip(
      timetable,
      tripIndex,
      timetable.calendar.firstServiceDay,
    );
    const times = stopTimes.flatMap(stopTime => [
      stopTime.plannedArrival,
      stopTime.plannedDeparture,
    ]);
    expect(
      times.filter(Number.isInteger).sort((first, second) => first - second),
    ).toEqual(times);
    expect(stopTimes.length).toBeGreaterThan(1);
    expect(
      stopTimes.map(stopTime => getStopName(timetable, stopTime.stopIndex)),
    ).not.toContain('');
  }
}

test('mutated rows give a consistent snapshot or a refusal that names the file', async () => {
  let snapshotCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }),
      async mutations => {
        const result = await compileTestSnapshot(
          mutations.reduce(applyMutation, FEED),
        ).catch(error => error);
        if (result instanceof Error) {
          expect(result).toBeInstanceOf(OperatorError);
          expect(result.message).toMatch(/^\w+\.txt/);
        } else {
          expectConsistentSnapshot(result);
          snapshotCount++;
        }
      },
    ),
    { seed: 1, numRuns: RUN_COUNT },
  );
  expect(snapshotCount).toBeGreaterThan(RUN_COUNT / 3);
});
