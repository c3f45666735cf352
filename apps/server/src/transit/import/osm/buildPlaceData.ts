import { createPointArrays, getPoint } from '../../geometry/PointArrays';
import { groupBy } from '../../grouping';
import type { PlaceData } from '../../snapshot/PlaceData';
import { createOffsets } from '../../timetable/indexLists';
import type { Timetable } from '../../timetable/Timetable';
import { StringPool } from '../collections/StringPool';
import type { StopService } from '../compile/measureStopService';
import { clusterByDistance } from './clusterByDistance';
import { createLocalityFinder } from './createLocalityFinder';
import { groupStreets } from './groupStreets';
import type { OsmFeatures, PointOfInterest } from './readOsmExtract';

/** OSM often maps one place as a node, a building and a site. */
const DUPLICATE_RADIUS_METERS = 150;

function removeDuplicates(
  pointsOfInterest: PointOfInterest[],
): PointOfInterest[] {
  return [
    ...groupBy(pointsOfInterest, point => point.name.toLowerCase()).values(),
  ]
    .flatMap(points => clusterByDistance(points, DUPLICATE_RADIUS_METERS))
    .map(cluster => ({
      ...(cluster.find(point => !point.category.startsWith('building=')) ??
        cluster[0]),
      aliases: [...new Set(cluster.flatMap(point => point.aliases))],
      isNotable: cluster.some(point => point.isNotable),
    }));
}

export function buildPlaceData(
  features: OsmFeatures,
  { stops, stations }: Timetable,
  stopService: StopService,
): PlaceData {
  const localityFinder = createLocalityFinder(features);
  const { findLocality, isInsideExtract } = localityFinder;
  const streets = groupStreets(features.streetFeatures, localityFinder);
  const addresses = streets.flatMap(street => street.addresses);
  const points = removeDuplicates(features.pointsOfInterest);
  const stationPositions = Array.from(stations.lats, (_lat, index) =>
    getPoint(stations, index),
  );

  const stationDailyDepartures = new Float32Array(stationPositions.length);
  stopService.dailyDepartures.forEach((departureCount, stopIndex) => {
    stationDailyDepartures[stops.stationIndexes[stopIndex]] += departureCount;
  });
  const categoryPool = new StringPool();
  const localityPool = new StringPool();
  const internLocalities = (names: string[]) =>
    Int32Array.from(names, name => localityPool.internString(name) + 1);
  const tables = {
    stationLocalities: internLocalities(
      stationPositions.map(position =>
        isInsideExtract(position) ? findLocality(position) : '',
      ),
    ),
    stationDailyDepartures,
    streets: {
      names: streets.map(street => street.name),
      ...createPointArrays(streets),
      localities: internLocalities(streets.map(street => street.locality)),
      addressOffsets: createOffsets(
        streets.map(street => street.addresses.length),
      ),
    },
    addresses: {
      houseNumbers: addresses.map(address => address.houseNumber),
      ...createPointArrays(addresses),
    },
    pointsOfInterest: {
      names: points.map(point => point.name),
      aliases: points.map(point => point.aliases.join(';')),
      ...createPointArrays(points),
      localities: internLocalities(points.map(point => findLocality(point))),
      categories: Int32Array.from(points, point =>
        categoryPool.internString(point.category),
      ),
      isNotable: Uint8Array.from(points, point => Number(point.isNotable)),
    },
  };
  return {
    ...tables,
    localityNames: ['', ...localityPool.values],
    categoryNames: categoryPool.values,
  };
}
