import { getMetersBetween, type Coordinates, type Place } from '@taktline/core';
import { getPoint } from '../geometry/PointArrays';
import type { Snapshot } from '../snapshot/Snapshot';
import { createStationPlace } from '../timetable/stationRecords';
import type { PlaceIndex } from './createPlaceIndex';
import { splitIntoTokens } from './normalizeText';
import {
  MAX_PLACE_COUNT,
  rankEntries,
  type PlaceQuery,
  type RankedEntry,
} from './rankEntries';

/** OSM maps one square as a street, an area and a district, and a stop shares its name. */
const DUPLICATE_RADIUS_METERS = 400;

/** The stop "Holmenkollen" lies in "Oslo", not in "Holmenkollen, Oslo". */
function getLocality(name: string, locality: string): string | null {
  return (
    (locality.startsWith(`${name}, `)
      ? locality.slice(name.length + 2)
      : locality) || null
  );
}

function isDuplicate(place: Place, earlierPlace: Place): boolean {
  return (
    place.type !== 'stop' &&
    getMetersBetween(place, earlierPlace) < DUPLICATE_RADIUS_METERS &&
    splitIntoTokens(place.name).join('') ===
      splitIntoTokens(earlierPlace.name).join('')
  );
}

function createPlaceRecords(
  { timetable, places }: Snapshot,
  { entry, addressIndexes }: RankedEntry,
): Place[] {
  const name =
    entry.type === 'poi'
      ? places.pointsOfInterest.names[entry.sourceIndex]
      : entry.name;
  const locality = getLocality(name, places.localityNames[entry.localityIndex]);
  if (entry.type === 'stop') {
    return [{ ...createStationPlace(timetable, entry.sourceIndex), locality }];
  }
  // The id holds no array index, so it is the same after an import.
  const createPlace = (fullName: string, { lat, lon }: Coordinates): Place => ({
    id: `${entry.type}:${lat.toFixed(5)},${lon.toFixed(5)}:${fullName}`,
    type: entry.type,
    name: fullName,
    lat,
    lon,
    locality,
    modes: [],
  });
  return addressIndexes.length === 0
    ? [createPlace(name, entry)]
    : addressIndexes.map(index =>
        createPlace(
          `${name} ${places.addresses.houseNumbers[index]}`,
          getPoint(places.addresses, index),
        ),
      );
}

export function searchPlaces(index: PlaceIndex, query: PlaceQuery): Place[] {
  return rankEntries(index, query)
    .flatMap(rankedEntry => createPlaceRecords(index.snapshot, rankedEntry))
    .filter(
      (place, rank, places) =>
        !places
          .slice(0, rank)
          .some(earlierPlace => isDuplicate(place, earlierPlace)),
    )
    .slice(0, MAX_PLACE_COUNT);
}
