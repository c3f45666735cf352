import type { Journey, Leg } from '@taktline/core';
import type { TimelinePoint } from '../../../components/common/TimelineRow';
import { getLegArrival, getLegDeparture } from '../../../utils/journeyTimes';
import { isTransitLeg, type TransitLeg } from '../../../utils/transitLeg';

export type TimelineSegment =
  | { type: 'transit'; leg: TransitLeg }
  | { type: 'walk'; leg: Leg }
  | { type: 'transfer'; walkLeg: Leg | null; nextLeg: TransitLeg };

/** A point of the journey and the segment that follows it. */
export interface TimelineEntry extends TimelinePoint {
  segment: TimelineSegment | null;
}

function getSegmentAfterTransitLeg([
  nextLeg,
  secondNextLeg,
]: Leg[]): TimelineSegment | null {
  if (!nextLeg) {
    return null;
  }
  if (isTransitLeg(nextLeg)) {
    return { type: 'transfer', walkLeg: null, nextLeg };
  }
  return secondNextLeg && isTransitLeg(secondNextLeg)
    ? { type: 'transfer', walkLeg: nextLeg, nextLeg: secondNextLeg }
    : { type: 'walk', leg: nextLeg };
}

function createEntry(
  leg: Leg,
  event: TimelineEntry['event'],
  name: string,
  segment: TimelineSegment | null,
): TimelineEntry {
  const isDeparture = event === 'departure';
  const stopTime = leg.stopTimes.at(isDeparture ? 0 : -1);
  return {
    name,
    event,
    time: isDeparture ? getLegDeparture(leg) : getLegArrival(leg),
    stop: stopTime && isTransitLeg(leg) ? { mode: leg.mode, stopTime } : null,
    segment,
  };
}

export function buildTimeline(
  { legs }: Journey,
  fromName: string,
  toName: string,
): TimelineEntry[] {
  return legs.flatMap((leg, legIndex) => {
    if (isTransitLeg(leg)) {
      return [
        createEntry(leg, 'departure', leg.from.name, { type: 'transit', leg }),
        createEntry(
          leg,
          'arrival',
          leg.to.name,
          getSegmentAfterTransitLeg(legs.slice(legIndex + 1)),
        ),
      ];
    }
    return [
      ...(legIndex === 0
        ? [createEntry(leg, 'departure', fromName, { type: 'walk', leg })]
        : []),
      ...(legIndex === legs.length - 1
        ? [createEntry(leg, 'arrival', toName, null)]
        : []),
    ];
  });
}
