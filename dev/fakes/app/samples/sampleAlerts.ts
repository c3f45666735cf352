import type { Alert, Line, Stop } from '@taktline/core';
import { SAMPLE_LINES } from './sampleLines';
import { SAMPLE_STOPS } from './samplePlaces';
import { getSampleInstant } from './sampleTime';

interface SampleAlertOptions extends Pick<Alert, 'id' | 'header'> {
  description?: string;
  lines?: Line[];
  stops?: Stop[];
  /** Start and end, relative to the sample time. */
  periodMinutes?: [number, number];
}

export function createSampleAlert({
  lines = [],
  stops = [],
  periodMinutes = [-120, 840],
  ...texts
}: SampleAlertOptions): Alert {
  const lineIds = lines.map(line => line.lineId);
  const stopIds = stops.map(stop => stop.id);
  const [start, end] = periodMinutes.map(getSampleInstant);
  return {
    description: '',
    ...texts,
    lineIds,
    stopIds,
    lines,
    stops: stops.map(({ id, name }) => ({ id, name })),
    informedEntities: (lineIds.length > 0 ? lineIds : [null]).map(lineId => ({
      lineId,
      stopIds,
    })),
    activeFrom: start,
    activeTo: end,
    periods: [{ start, end }],
    status: periodMinutes[0] > 0 ? 'upcoming' : 'current',
  };
}

export const SAMPLE_ALERTS = {
  current: createSampleAlert({
    id: 'market',
    header: 'T4: no stop at Market Square today',
    description:
      'Trams pass Market Square without stopping during the winter market. Please use Old Town, 300 m away.',
    lines: [SAMPLE_LINES.tram4],
    stops: [SAMPLE_STOPS.marketSquare],
  }),
  upcoming: createSampleAlert({
    id: 'track-works',
    header: 'Track works between Mill Bridge and Central',
    description: 'Buses replace trains. Allow 15 minutes more.',
    lines: [SAMPLE_LINES.suburban1, SAMPLE_LINES.regional5],
    stops: [SAMPLE_STOPS.millBridge, SAMPLE_STOPS.central],
    periodMinutes: [37 * 60, 92 * 60],
  }),
};
