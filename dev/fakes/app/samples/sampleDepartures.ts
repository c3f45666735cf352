import type { Departure, DeparturesResponse, Line, Trip } from '@taktline/core';
import { SAMPLE_LINES } from './sampleLines';
import { SAMPLE_STOPS } from './samplePlaces';
import { getSampleInstant } from './sampleTime';

const SERVICE_DATE = '2027-01-07';

/** `minutes` is relative to the sample time; a null `delayMinutes` means no prediction. */
export function createSampleDeparture(
  line: Line,
  destination: string,
  minutes: number,
  delayMinutes: number | null,
): Departure {
  return {
    ...line,
    stopId: SAMPLE_STOPS.millBridge.id,
    destination,
    planned: getSampleInstant(minutes),
    realtime:
      delayMinutes === null ? null : getSampleInstant(minutes + delayMinutes),
    platform: line.mode === 'bus' ? 'A' : '2',
    plannedPlatform: null,
    cancelled: false,
    tripId: `${line.lineId}-${minutes}`,
    serviceDate: SERVICE_DATE,
    alertIds: [],
  };
}

const { bus12, bus31, regional5, suburban1, tram2, tram4 } = SAMPLE_LINES;

export const SAMPLE_DEPARTURES: DeparturesResponse = {
  departures: [
    createSampleDeparture(tram4, 'North Park', 0, 0),
    createSampleDeparture(bus12, 'Airport', -1, 4),
    { ...createSampleDeparture(tram2, 'Harbor', 5, null), cancelled: true },
    createSampleDeparture(suburban1, 'Lakeside', 7, 0),
    createSampleDeparture(bus31, 'West Cemetery', 11, null),
    {
      ...createSampleDeparture(regional5, 'Eastfield', 14, 0),
      plannedPlatform: '4',
    },
  ],
  nextDeparture: null,
  lines: Object.values(SAMPLE_LINES),
};

/** Runs two minutes late and skips Market Square. */
export const SAMPLE_TRIP: Trip = {
  ...tram4,
  tripId: 'T4-0',
  serviceDate: SERVICE_DATE,
  direction: SAMPLE_STOPS.hospitalGate.name,
  cancelled: false,
  alertIds: [],
  stopTimes: Object.values(SAMPLE_STOPS).map((stop, index) => {
    const planned = getSampleInstant(4 * index - 3);
    const cancelled = stop === SAMPLE_STOPS.marketSquare;
    const realtime = cancelled ? null : getSampleInstant(4 * index - 1);
    return {
      stopId: stop.id,
      name: stop.name,
      lat: stop.lat,
      lon: stop.lon,
      platform: '1',
      plannedPlatform: null,
      plannedArrival: planned,
      plannedDeparture: planned,
      realtimeArrival: realtime,
      realtimeDeparture: realtime,
      cancelled,
    };
  }),
  polyline: '',
  vehicle: null,
};
