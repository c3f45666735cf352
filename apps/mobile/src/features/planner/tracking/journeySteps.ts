import type { Journey } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import type { EventTime } from '../../../utils/eventTime';
import { describePlatform } from '../../../utils/transitLabels';
import { getTransitLegs, type TransitLeg } from '../../../utils/transitLeg';
import { findInterruption } from '../utils/interruption';
import {
  getLegArrival,
  getLegDeparture,
  getLegEndMs,
  getLegStartMs,
} from '../utils/journeyTimes';

/** One action of the rider during a tracked journey. */
export interface JourneyStep {
  type: 'leave' | 'board' | 'transfer' | 'alight' | 'walk';
  time: EventTime;
  /** The exact time at which the following step becomes the next one. */
  endTimeMs: number;
  placeName: string;
  /** The vehicle to board next. */
  nextLeg?: TransitLeg;
}

function getTransitSteps(
  leg: TransitLeg,
  nextLeg: TransitLeg | undefined,
): JourneyStep[] {
  const boarding: JourneyStep = {
    type: 'board',
    time: getLegDeparture(leg),
    endTimeMs: getLegStartMs(leg),
    placeName: leg.from.name,
    nextLeg: leg,
  };
  const alighting: JourneyStep = {
    type: nextLeg ? 'transfer' : 'alight',
    time: getLegArrival(leg),
    endTimeMs: getLegEndMs(leg),
    placeName: leg.to.name,
    nextLeg,
  };
  return [
    ...(leg.inSeatTransfer ? [] : [boarding]),
    ...(nextLeg?.inSeatTransfer ? [] : [alighting]),
  ];
}

/** The steps in order. They end before an interrupted leg. */
export function getJourneySteps(
  journey: Journey,
  destinationName: string,
): JourneyStep[] {
  const interruption = findInterruption(journey);
  const transitLegs = getTransitLegs(journey);
  const usableLegs = interruption
    ? transitLegs.slice(0, transitLegs.indexOf(interruption.leg))
    : transitLegs;
  const steps = usableLegs.flatMap((leg, index) =>
    getTransitSteps(leg, usableLegs[index + 1]),
  );
  const [firstLeg, lastLeg] = [journey.legs[0], journey.legs.at(-1)];

  if (firstLeg?.mode === 'walk' && (!interruption || usableLegs.length > 0)) {
    steps.unshift({
      type: 'leave',
      time: getLegDeparture(firstLeg),
      endTimeMs: getLegStartMs(firstLeg),
      placeName: usableLegs[0]?.from.name ?? destinationName,
      nextLeg: usableLegs[0],
    });
  }
  if (lastLeg?.mode === 'walk' && !interruption) {
    steps.push({
      type: 'walk',
      time: getLegArrival(lastLeg),
      endTimeMs: getLegEndMs(lastLeg),
      placeName: destinationName,
    });
  }
  return steps;
}

export function describeStep(
  t: TFunction,
  { formatTime }: Formatter,
  { type, time, placeName }: JourneyStep,
) {
  return t(`tracking.steps.${type}`, {
    time: formatTime(time.timeMs),
    place: placeName,
  });
}

/** The direction, departure time and platform of the step's `nextLeg`. */
export function describeBoarding(
  t: TFunction,
  { formatTime }: Formatter,
  { type, nextLeg }: JourneyStep,
) {
  const stopTime = nextLeg?.stopTimes[0];
  if (!nextLeg || !stopTime) {
    return [];
  }
  return [
    nextLeg.direction &&
      t('journey.direction', { direction: nextLeg.direction }),
    // The title of a boarding step already has the time.
    type !== 'board' &&
      t('tracking.departureTime', {
        time: formatTime(getLegDeparture(nextLeg).timeMs),
      }),
    describePlatform(t, nextLeg.mode, stopTime),
  ];
}
