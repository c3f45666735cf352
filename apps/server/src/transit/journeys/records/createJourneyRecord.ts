import type { Journey, Leg } from '@taktline/core';
import type { TransitLeg } from '../../routing/TransitLeg';
import type { Itinerary, TransitItinerary } from '../Itinerary';
import type { JourneyContext } from '../JourneyContext';
import { encodeJourneyId } from '../journeyIds';
import { findTransferWalk } from '../walks/findTransferWalk';
import { countZones } from './countZones';
import { createTransitLeg } from './createTransitLeg';
import { createWalkLeg } from './createWalkLeg';
import {
  getArrival,
  getDeparture,
  getExpectedTime,
  shiftEvent,
} from './legEvents';

/** Returns the transit leg at `index`, preceded by its transfer walk if it has one. */
function createLegWithTransfer(
  context: JourneyContext,
  transitLegs: TransitLeg[],
  index: number,
): Leg[] {
  const previousLeg = transitLegs[index - 1];
  const [leg, nextLeg] = transitLegs.slice(index);
  if (index === 0 || leg.inSeatTransfer) {
    return [createTransitLeg(context, leg, nextLeg, null)];
  }
  const arrival = getArrival(previousLeg);
  const walk = findTransferWalk(context, previousLeg, leg);
  const slackSeconds =
    getExpectedTime(getDeparture(leg)) -
    getExpectedTime(arrival) -
    (walk?.seconds ?? 0);
  const transitLeg = createTransitLeg(context, leg, nextLeg, slackSeconds);
  return walk
    ? [createWalkLeg(context.timetable, walk, arrival), transitLeg]
    : [transitLeg];
}

function createLegs(
  context: JourneyContext,
  { from, to, transitLegs }: TransitItinerary,
): Leg[] {
  const legs = transitLegs.flatMap((_, index) =>
    createLegWithTransfer(context, transitLegs, index),
  );
  const departure = getDeparture(transitLegs[0]);
  const accessWalk = from.getWalkPath(departure.stopIndex);
  if (accessWalk) {
    legs.unshift(
      createWalkLeg(
        context.timetable,
        accessWalk,
        shiftEvent(departure, -accessWalk.seconds),
      ),
    );
  }
  const arrival = getArrival(transitLegs[transitLegs.length - 1]);
  const egressWalk = to.getWalkPath(arrival.stopIndex);
  if (egressWalk) {
    legs.push(createWalkLeg(context.timetable, egressWalk, arrival));
  }
  return legs;
}

export function createJourneyRecord(
  context: JourneyContext,
  itinerary: Itinerary,
): Journey {
  const { timetable } = context;
  const isWalk = 'walk' in itinerary;
  const legs = isWalk
    ? [
        createWalkLeg(timetable, itinerary.walk, {
          planned: itinerary.startTime,
          predicted: null,
        }),
      ]
    : createLegs(context, itinerary);
  const lastLeg = legs[legs.length - 1];
  return {
    id: encodeJourneyId(context, itinerary),
    from: itinerary.from.place,
    to: itinerary.to.place,
    departPlanned: legs[0].plannedStart,
    arrivePlanned: lastLeg.plannedEnd,
    departRealtime: legs[0].realtimeStart,
    arriveRealtime: lastLeg.realtimeEnd,
    changes: legs.filter(leg => leg.slackSeconds !== null).length,
    legs,
    alertIds: [...new Set(legs.flatMap(leg => leg.alertIds))],
    zones: isWalk ? null : countZones(timetable, itinerary.transitLegs),
  };
}
