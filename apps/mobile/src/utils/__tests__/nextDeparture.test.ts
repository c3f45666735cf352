import { MINUTE_MS } from '@taktline/core';
import { SAMPLE_DEPARTURES } from '../../../../../dev/fakes/app/samples/sampleDepartures';
import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../dev/fakes/app/samples/sampleTime';
import { findJourneyDeparture, findStationDeparture } from '../nextDeparture';

test('the next departure of a station goes by predicted time and is never cancelled', () => {
  const findLine = minutes =>
    findStationDeparture(
      SAMPLE_DEPARTURES,
      SAMPLE_TIME_MS + minutes * MINUTE_MS,
    )?.line;
  expect([0.5, 2, 4, 20].map(findLine)).toEqual(['T4', '12', 'S1', undefined]);
});

test('the next departure of a favorite journey leaves time for the access leg and is never cancelled', () => {
  const createJourney = (line, minutes, cancelled) => ({
    departPlanned: getSampleInstant(minutes - 5),
    legs: [
      { mode: 'walk' },
      {
        mode: 'tram',
        line,
        cancelled,
        plannedStart: getSampleInstant(minutes),
      },
    ],
  });
  const journeys = [
    createJourney('T1', 3, false),
    createJourney('T2', 6, true),
    createJourney('T3', 9, false),
  ];
  expect(findJourneyDeparture(journeys, SAMPLE_TIME_MS)).toMatchObject({
    line: 'T3',
    planned: getSampleInstant(9),
  });
});
