import { MINUTE_MS } from '@taktline/core';
import {
  createTransferJourney,
  SAMPLE_JOURNEYS,
} from '../../../../../../../dev/fakes/app/samples/sampleJourneys';
import { changeStopTime } from '../../../../../../../dev/fakes/app/samples/sampleLegs';
import { SAMPLE_TIME_MS } from '../../../../../../../dev/fakes/app/samples/sampleTime';
import { getAlternativeSearch } from '../getAlternativeSearch';
import { findInterruption } from '../interruption';

const cancelLeg = leg => ({ ...leg, cancelled: true });
const skipStop = stopIndex => leg =>
  changeStopTime(leg, stopIndex, { cancelled: true });

function describeAlternative(journeyOptions, elapsedMinutes = 0) {
  const journey = createTransferJourney(journeyOptions);
  const interruption = findInterruption(journey);
  const { from, time } = getAlternativeSearch(
    journey,
    interruption,
    journey,
    SAMPLE_TIME_MS + elapsedMinutes * MINUTE_MS,
  );
  const start =
    time.type === 'now'
      ? 'now'
      : `minute ${(time.timeMs - SAMPLE_TIME_MS) / MINUTE_MS}`;
  return `${interruption.reason} ${interruption.leg.line}: from ${from.name ?? from.type}, ${start}`;
}

test('a transfer without slack and a skipped intermediate stop interrupt nothing', () => {
  expect(
    findInterruption(createTransferJourney({ tramDelayMinutes: 5 })),
  ).toBeNull();
  expect(findInterruption(SAMPLE_JOURNEYS.disrupted)).toBeNull();
});

test('after a missed transfer, alternatives start at that stop after the predicted arrival', () => {
  expect(describeAlternative({ tramDelayMinutes: 8 }, 20)).toBe(
    'missedTransfer 31: from Central, minute 29',
  );
});

test('a cancelled later leg is replaced from its transfer stop', () => {
  expect(describeAlternative({ changeBus: cancelLeg }, 12)).toBe(
    'cancelled 31: from Central, minute 21',
  );
  expect(describeAlternative({ changeBus: cancelLeg }, 23)).toBe(
    'cancelled 31: from Central, now',
  );
});

test('a cancelled first leg is replaced from the origin, or from its stop once the rider has left', () => {
  expect(describeAlternative({ changeTram: cancelLeg })).toBe(
    'cancelled T4: from Mill Street 12, minute 6',
  );
  expect(describeAlternative({ changeTram: cancelLeg }, 8)).toBe(
    'cancelled T4: from Mill Bridge, now',
  );
});

test('a skipped boarding stop interrupts the journey', () => {
  expect(describeAlternative({ changeBus: skipStop(0) }, 12)).toBe(
    'skippedBoardingStop 31: from Central, minute 21',
  );
});

test('on board, a skipped alighting stop is replaced from the last served stop before it', () => {
  expect(describeAlternative({ changeTram: skipStop(3) }, 12)).toBe(
    'skippedAlightingStop T4: from Market Square, minute 18',
  );
  expect(describeAlternative({ changeTram: skipStop(3) }, 17)).toBe(
    'skippedAlightingStop T4: from currentLocation, now',
  );
});
