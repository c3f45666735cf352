import type { Place } from '@taktline/core';
import type { PlaceData } from '../snapshot/PlaceData';
import type { Snapshot } from '../snapshot/Snapshot';
import { calculateStationImportances } from '../stops/calculateStationImportances';
import { listServedStations } from '../stops/listServedStations';
import { getString } from '../timetable/stringTable';

/** A searchable name. An `address` entry is a whole street. */
export interface PlaceEntry {
  type: Place['type'];
  /** The row in the table of stations, streets or points of interest. */
  sourceIndex: number;
  /** The indexed text, which for a point of interest may be an alias. */
  name: string;
  localityIndex: number;
  lat: number;
  lon: number;
  /** Added to the text score; from 0 for a shop to 3 for the busiest station. */
  importance: number;
}

/** The first matching pattern applies. */
const CATEGORY_IMPORTANCES: [RegExp, number][] = [
  [/^place=(city|town)$|^aeroway=aerodrome$/, 1],
  [
    /^place=|=(hospital|university|stadium|zoo|castle|attraction|museum|mall|townhall)$/,
    0.7,
  ],
  [
    /\w=(theatre|cinema|library|college|school|park|sports_centre|place_of_worship|peak)$/,
    0.4,
  ],
];
const NOTABLE_IMPORTANCE = 0.6;

function listStationEntries(snapshot: Snapshot): PlaceEntry[] {
  const {
    timetable: { stations },
    places,
  } = snapshot;
  const importances = calculateStationImportances(snapshot);
  return listServedStations(snapshot).map(sourceIndex => ({
    type: 'stop',
    sourceIndex,
    name: getString(stations.names, sourceIndex),
    localityIndex: places.stationLocalities[sourceIndex],
    importance: 1 + 2 * importances[sourceIndex],
    lat: stations.lats[sourceIndex],
    lon: stations.lons[sourceIndex],
  }));
}

/** Of the streets with one name, a long one in the largest locality comes first. */
function listStreetEntries({
  streets,
  localityNames,
}: PlaceData): PlaceEntry[] {
  const streetCounts = new Uint32Array(localityNames.length);
  for (const localityIndex of streets.localities) {
    streetCounts[localityIndex] += Number(localityNames[localityIndex] !== '');
  }
  const maxCount = streetCounts.reduce((max, count) => Math.max(max, count), 1);
  return streets.names.map((name, sourceIndex) => {
    const localityIndex = streets.localities[sourceIndex];
    const addressCount =
      streets.addressOffsets[sourceIndex + 1] -
      streets.addressOffsets[sourceIndex];
    return {
      type: 'address',
      sourceIndex,
      name,
      localityIndex,
      importance:
        0.4 +
        0.6 * Math.sqrt(streetCounts[localityIndex] / maxCount) +
        0.3 * Math.min(1, addressCount / 50),
      lat: streets.lats[sourceIndex],
      lon: streets.lons[sourceIndex],
    };
  });
}

function listPointOfInterestEntries({
  pointsOfInterest,
  categoryNames,
}: PlaceData): PlaceEntry[] {
  const categoryImportances = categoryNames.map(
    category =>
      CATEGORY_IMPORTANCES.find(([pattern]) => pattern.test(category))?.[1] ??
      0,
  );
  const entries = pointsOfInterest.names.map(
    (name, sourceIndex): PlaceEntry => ({
      type: 'poi',
      sourceIndex,
      name,
      localityIndex: pointsOfInterest.localities[sourceIndex],
      importance:
        categoryImportances[pointsOfInterest.categories[sourceIndex]] +
        NOTABLE_IMPORTANCE * pointsOfInterest.isNotable[sourceIndex],
      lat: pointsOfInterest.lats[sourceIndex],
      lon: pointsOfInterest.lons[sourceIndex],
    }),
  );
  const aliasEntries = entries.flatMap(entry =>
    pointsOfInterest.aliases[entry.sourceIndex]
      .split(';')
      .filter(Boolean)
      .map(name => ({ ...entry, name })),
  );
  return [...entries, ...aliasEntries];
}

export function listPlaceEntries(snapshot: Snapshot): PlaceEntry[] {
  return [
    ...listStationEntries(snapshot),
    ...listStreetEntries(snapshot.places),
    ...listPointOfInterestEntries(snapshot.places),
  ];
}
