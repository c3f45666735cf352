import { getMetersBetween, type Coordinates } from '@taktline/core';
import { compareNaturally } from '../../compareNaturally';
import { getCentroid } from '../../geometry/getCentroid';
import { groupBy } from '../../grouping';
import { clusterByDistance } from './clusterByDistance';
import type { LocalityFinder } from './createLocalityFinder';
import type { StreetFeature } from './readOsmExtract';

/** A larger gap between features of one name means two streets. */
const MAX_GAP_METERS = 1000;

type Address = StreetFeature & { houseNumber: string };

interface Street extends Coordinates {
  name: string;
  locality: string;
  addresses: Address[];
}

function findNearestFeature(
  features: StreetFeature[],
  position: Coordinates,
): StreetFeature {
  return features.reduce((nearest, feature) =>
    getMetersBetween(feature, position) < getMetersBetween(nearest, position)
      ? feature
      : nearest,
  );
}

function createStreet(
  features: StreetFeature[],
  city: string,
  localityFinder: LocalityFinder,
): Street {
  const { lat, lon, streetName } = findNearestFeature(
    features,
    getCentroid(features),
  );
  const addressesByNumber = groupBy(
    features.filter(
      (feature): feature is Address => feature.houseNumber !== undefined,
    ),
    address => address.houseNumber.replaceAll(' ', '').toLowerCase(),
  );
  return {
    name: streetName,
    lat,
    lon,
    locality: city || localityFinder.findCity({ lat, lon }),
    addresses: [...addressesByNumber.values()]
      .map(([address]) => address)
      .sort((first, second) =>
        compareNaturally(first.houseNumber, second.houseNumber),
      ),
  };
}

/** Neighboring towns number a street of the same name separately. */
function groupByCity(features: StreetFeature[]) {
  const taggedFeatures = features.filter(feature => feature.city);
  return groupBy(
    features,
    feature =>
      feature.city ||
      (taggedFeatures.length > 0
        ? findNearestFeature(taggedFeatures, feature).city!
        : ''),
  );
}

/** A street's locality is its city, with the district if the city has another street of that name. */
export function groupStreets(
  features: StreetFeature[],
  localityFinder: LocalityFinder,
): Street[] {
  const featuresByName = groupBy(features, feature =>
    feature.streetName.toLowerCase(),
  );
  return [...featuresByName.values()].flatMap(namedFeatures => {
    const streets = clusterByDistance(namedFeatures, MAX_GAP_METERS)
      .flatMap(cluster => [...groupByCity(cluster)])
      .map(([city, streetFeatures]) =>
        createStreet(streetFeatures, city, localityFinder),
      );
    return [...groupBy(streets, street => street.locality)].flatMap(
      ([city, cityStreets]) =>
        cityStreets.length === 1
          ? cityStreets
          : cityStreets.map(street => ({
              ...street,
              locality: localityFinder.findLocality(street, city),
            })),
    );
  });
}
