import type { Stop } from '@taktline/core';
import type {
  FavoriteConnection,
  FavoriteStation,
} from '../../../../apps/mobile/src/store/favoritesStore';
import type { JourneyEndpoint } from '../../../../apps/mobile/src/utils/journeyEndpoint';
import { listStationLines } from '../../../../apps/mobile/src/utils/servedLines';
import { SAMPLE_LINES } from './sampleLines';
import { getSampleInstant } from './sampleTime';

export function createSampleConnection(
  fromPlace: JourneyEndpoint,
  toPlace: JourneyEndpoint,
  sortIndex = 0,
): FavoriteConnection {
  return {
    kind: 'connections',
    id: `connection-${sortIndex}`,
    label: '',
    fromPlace,
    toPlace,
    sortIndex,
    createdAt: getSampleInstant(0),
    servedLines: [],
  };
}

/** The station is served by tram T4. */
export function createSampleStation(
  { id, name, lat, lon }: Stop,
  sortIndex = 0,
): FavoriteStation {
  return {
    kind: 'stations',
    id,
    label: '',
    stopId: id,
    stopName: name,
    lat,
    lon,
    sortIndex,
    servedLines: listStationLines(id, [SAMPLE_LINES.tram4]),
  };
}
