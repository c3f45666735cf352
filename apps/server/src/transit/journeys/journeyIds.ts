import * as v from 'valibot';
import type { TransitLeg } from '../routing/TransitLeg';
import { DAY_SECONDS } from '../timetable/serviceDays';
import { getStopTexts } from '../timetable/getStopTexts';
import type { Itinerary } from './Itinerary';
import type { JourneyContext } from './JourneyContext';
import { createTokenSchema, encodeToken } from './opaqueTokens';
import {
  createIntegerRangeSchema,
  ExtraTransferSecondsSchema,
  WalkSpeedSchema,
} from './optionSchemas';

const MAX_EPOCH_SECONDS = 2 ** 32;
const TimeSchema = createIntegerRangeSchema(-DAY_SECONDS, MAX_EPOCH_SECONDS);

const EndpointSchema = v.union([
  v.string(),
  v.pipe(
    v.object({ lat: v.number(), lon: v.number() }),
    v.check(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
  ),
]);

/** The planned `stop_id` and the planned time, which tells two visits of a stop apart. */
const StopVisitSchema = v.strictTuple([v.string(), TimeSchema]);

const LegReferenceSchema = v.pipe(
  v.strictTuple([
    v.string(),
    createIntegerRangeSchema(0, MAX_EPOCH_SECONDS / DAY_SECONDS),
    StopVisitSchema,
    StopVisitSchema,
    v.boolean(),
  ]),
  v.transform(([tripId, serviceDay, boarding, alighting, inSeatTransfer]) => ({
    tripId,
    serviceDay,
    boarding,
    alighting,
    inSeatTransfer,
  })),
);
export type LegReference = v.InferOutput<typeof LegReferenceSchema>;

const JourneyReferenceSchema = v.pipe(
  v.strictTuple([
    EndpointSchema,
    EndpointSchema,
    WalkSpeedSchema,
    ExtraTransferSecondsSchema,
    v.boolean(),
    v.union([TimeSchema, v.pipe(v.array(LegReferenceSchema), v.nonEmpty())]),
  ]),
  v.transform(
    ([
      from,
      to,
      walkSpeed,
      extraTransferSeconds,
      stepFree,
      legsOrWalkStart,
    ]) => ({
      from,
      to,
      options: { walkSpeed, extraTransferSeconds, stepFree },
      legsOrWalkStart,
    }),
  ),
);
export type JourneyReference = v.InferOutput<typeof JourneyReferenceSchema>;

export const JourneyIdSchema = createTokenSchema(
  JourneyReferenceSchema,
  'Expected the id of a journey',
);

/** Holds GTFS ids and planned times only, so it is stable across updates, instances and imports. */
export function encodeJourneyId(
  { timetable, options }: JourneyContext,
  itinerary: Itinerary,
): string {
  function encodeLeg({
    trip,
    ...leg
  }: TransitLeg): v.InferInput<typeof LegReferenceSchema> {
    const boarding = trip.stopTimes[leg.fromPosition];
    const alighting = trip.stopTimes[leg.toPosition];
    return [
      trip.tripId,
      trip.serviceDay,
      [
        getStopTexts(timetable, boarding.plannedStopIndex).stopId,
        boarding.plannedDeparture,
      ],
      [
        getStopTexts(timetable, alighting.plannedStopIndex).stopId,
        alighting.plannedArrival,
      ],
      leg.inSeatTransfer,
    ];
  }
  return encodeToken([
    itinerary.from.query,
    itinerary.to.query,
    options.walkSpeed,
    options.extraTransferSeconds,
    options.stepFree,
    'walk' in itinerary
      ? itinerary.startTime
      : itinerary.transitLegs.map(encodeLeg),
  ] satisfies v.InferInput<typeof JourneyReferenceSchema>);
}
