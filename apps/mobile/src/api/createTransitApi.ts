import {
  AlertsResponseSchema,
  DeparturesResponseSchema,
  JourneyResponseSchema,
  JourneysResponseSchema,
  PlacesResponseSchema,
  RegionSchema,
  StationPlanResponseSchema,
  StopResponseSchema,
  StopsResponseSchema,
  TripResponseSchema,
  type Bounds,
  type Coordinates,
  type TransitMode,
} from '@taktline/core';
import type * as v from 'valibot';
import type { ApiClient } from './createApiClient';

export interface JourneyParameters {
  /** `stop:<id>` or `geo:<lat>,<lon>`. */
  from: string;
  to: string;
  /** ISO 8601 instant; defaults to the server's current time. */
  time?: string;
  arriveBy?: boolean;
  lastConnection?: boolean;
  modes?: TransitMode[];
  /** Meters per second. */
  walkSpeed?: number;
  extraTransferSeconds?: number;
  maxChanges?: number;
  stepFree?: boolean;
  cursor?: string;
}

interface PlaceParameters extends Partial<Coordinates> {
  q: string;
  type?: 'stop';
}

interface DepartureParameters {
  stop: string;
  /** A `lineId`. */
  line?: string;
}

export interface TripReference {
  tripId: string;
  serviceDate: string;
  /** With `plannedDeparture`, selects one run of a frequency-based trip. */
  fromStopId?: string;
  plannedDeparture?: string;
}

export function createTransitApi(client: ApiClient) {
  const getResource = <Output>(
    schema: v.GenericSchema<unknown, Output>,
    url: string,
    params?: object,
    signal?: AbortSignal,
  ) => client.request(schema, { url, params, signal });

  return {
    getRegion: () => getResource(RegionSchema, '/region'),
    findPlaces: async (parameters: PlaceParameters, signal?: AbortSignal) =>
      (await getResource(PlacesResponseSchema, '/places', parameters, signal))
        .places,
    findNearestStops: async ({ lat, lon }: Coordinates) =>
      (await getResource(StopsResponseSchema, '/stops', { lat, lon })).stops,
    findStopsInBounds: async (bounds: Bounds, signal?: AbortSignal) =>
      (
        await getResource(
          StopsResponseSchema,
          '/stops',
          { bbox: bounds.join() },
          signal,
        )
      ).stops,
    getStop: async (stopId: string) =>
      (
        await getResource(
          StopResponseSchema,
          `/stops/${encodeURIComponent(stopId)}`,
        )
      ).stop,
    getStationPlan: async (stopId: string) =>
      (
        await getResource(
          StationPlanResponseSchema,
          `/stops/${encodeURIComponent(stopId)}/plan`,
        )
      ).plan,
    findJourneys: ({ modes, ...parameters }: JourneyParameters) =>
      getResource(JourneysResponseSchema, '/journeys', {
        ...parameters,
        modes: modes?.join(),
      }),
    getJourney: async (journeyId: string, parameters?: { trim: string }) =>
      (
        await getResource(
          JourneyResponseSchema,
          `/journeys/${encodeURIComponent(journeyId)}`,
          parameters,
        )
      ).journey,
    getDepartures: (parameters: DepartureParameters) =>
      getResource(DeparturesResponseSchema, '/departures', parameters),
    getTrip: async ({
      tripId,
      serviceDate,
      fromStopId,
      plannedDeparture,
    }: TripReference) =>
      (
        await getResource(
          TripResponseSchema,
          `/trips/${encodeURIComponent(tripId)}`,
          {
            serviceDate,
            stop: fromStopId,
            planned: plannedDeparture,
          },
        )
      ).trip,
    getAlerts: async () =>
      (await getResource(AlertsResponseSchema, '/alerts')).alerts,
  };
}

export type TransitApi = ReturnType<typeof createTransitApi>;
