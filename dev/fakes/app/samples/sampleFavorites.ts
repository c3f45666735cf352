import type { Stop } from '@taktline/core';
import type {
  FavoriteJourney,
  FavoriteStation,
} from '../../../../apps/mobile/src/store/favoritesStore';
import type { JourneyEndpoint } from '../../../../apps/mobile/src/utils/journeyEndpoint';
import { listStationLines } from '../../../../apps/mobile/src/utils/servedLines';
import { SAMPLE_LINES } from './sampleLines';
import { getSampleInstant } from './sampleTime';

export function createSampleFavoriteJourney(
  fromPlace: JourneyEndpoint,
  toPlace: JourneyEndpoint,
  sortIndex = 0,
): FavoriteJourney {
  return {
    kind: 'journeys',
    id: `journey-${sortIndex}`,
    label: '',
    fromPlace,
    toPlace,
    sortIndex,
    createdAt: getSampleInstant(0),
    servedLines: [],
  };
}

/** The station is served by tram T4. */
export function createSampleFavoriteStation(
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
