import type { Coordinates, Place } from '@taktline/core';
import { getPoint } from '../geometry/PointArrays';
import type { Snapshot } from '../snapshot/Snapshot';
import { createStationPlace } from '../timetable/stationRecords';
import type { PlaceIndex } from './createPlaceIndex';
import {
  MAX_PLACE_COUNT,
  rankEntries,
  type PlaceQuery,
  type RankedEntry,
} from './rankEntries';

function createPlaceRecords(
  { timetable, places }: Snapshot,
  { entry, addressIndexes }: RankedEntry,
): Place[] {
  const locality = entry.locality || null;
  if (entry.type === 'stop') {
    return [{ ...createStationPlace(timetable, entry.sourceIndex), locality }];
  }
  // The id holds no array index, so it is the same after an import.
  const createPlace = (name: string, { lat, lon }: Coordinates): Place => ({
    id: `${entry.type}:${lat.toFixed(5)},${lon.toFixed(5)}:${name}`,
    type: entry.type,
    name,
    lat,
    lon,
    locality,
    modes: [],
  });
  return addressIndexes.length === 0
    ? [createPlace(entry.name, entry)]
    : addressIndexes.map(index =>
        createPlace(
          `${entry.name} ${places.addresses.houseNumbers[index]}`,
          getPoint(places.addresses, index),
        ),
      );
}

export function searchPlaces(index: PlaceIndex, query: PlaceQuery): Place[] {
  return rankEntries(index, query)
    .flatMap(rankedEntry => createPlaceRecords(index.snapshot, rankedEntry))
    .slice(0, MAX_PLACE_COUNT);
}
