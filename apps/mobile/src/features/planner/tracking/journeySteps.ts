import type { Journey } from '@taktline/core';
import type { EventTime } from '../../../utils/eventTime';
import {
  getLegArrival,
  getLegDeparture,
  getLegEndMs,
  getLegStartMs,
} from '../../../utils/journeyTimes';
import { getTransitLegs, type TransitLeg } from '../../../utils/transitLeg';
import { findInterruption } from '../utils/interruption';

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
