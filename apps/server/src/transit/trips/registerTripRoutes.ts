import { TripResponseSchema } from '@taktline/core';
import * as v from 'valibot';
import { getEpochSeconds } from '../../clock';
import { ApiError } from '../../http/ApiError';
import type { HttpServer } from '../../http/HttpServer';
import {
  GtfsIdSchema,
  InstantParameterSchema,
  ServiceDateParameterSchema,
} from '../querySchemas';
import { formatServiceDate } from '../timetable/serviceDays';
import type { TransitServices } from '../TransitServices';
import { findTrip } from './findTrip';

const TripQuerySchema = v.object({
  serviceDate: ServiceDateParameterSchema,
  stop: v.optional(GtfsIdSchema),
  planned: v.optional(InstantParameterSchema),
});

export function registerTripRoutes(
  app: HttpServer,
  { clock, realtime, snapshots }: TransitServices,
): void {
  app.get(
    '/trips/:tripId',
    {
      schema: {
        summary: 'All stops of one trip, with its vehicle',
        params: v.object({ tripId: GtfsIdSchema }),
        querystring: TripQuerySchema,
        response: { 200: TripResponseSchema },
      },
    },
    ({
      params: { tripId },
      query: { serviceDate: serviceDay, stop, planned },
    }) => {
      const trip = findTrip(
        snapshots.getSnapshot().timetable,
        realtime.getState(),
        {
          tripId,
          serviceDay,
          stopId: stop,
          plannedDeparture: planned,
          currentTime: getEpochSeconds(clock),
        },
      );
      if (!trip) {
        throw new ApiError(
          404,
          'trip_not_found',
          `trip_id "${tripId}" does not run on ${formatServiceDate(serviceDay)}`,
        );
      }
      return { trip };
    },
  );
}
