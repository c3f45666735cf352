import type { Coordinates } from '@taktline/core';
import { createPointIndex } from '../../geometry/createPointIndex';
import { hasCoordinates } from '../../geometry/hasCoordinates';
import { createPointArrays } from '../../geometry/PointArrays';
import type { OsmFeatures, PointOfInterest } from './readOsmExtract';

const MAPPED_RADIUS_METERS = 300;
const ADDRESS_CITY_RADIUS_METERS = 1000;
/** The radius within which a place's name applies. Extracts rarely have complete boundaries. */
const CITY_RADIUS_METERS = {
  'place=city': 10_000,
  'place=town': 4000,
  'place=village': 2000,
  'place=hamlet': 500,
};
const DISTRICT_RADIUS_METERS = { 'place=suburb': 2000 };

function createPlaceFinder(
  pointsOfInterest: PointOfInterest[],
  radiusByCategory: Record<string, number>,
) {
  const places = pointsOfInterest.filter(
    ({ category }) => category in radiusByCategory,
  );
  const placeTree = createPointIndex(createPointArrays(places));
  const maxRadiusMeters = Math.max(...Object.values(radiusByCategory));
  return (position: Coordinates) => {
    let place: PointOfInterest | undefined;
    let minRelativeDistance = 1;
    placeTree.visitPointsWithin(position, maxRadiusMeters, (index, meters) => {
      const relativeDistance =
        meters / radiusByCategory[places[index].category];
      if (relativeDistance < minRelativeDistance) {
        minRelativeDistance = relativeDistance;
        place = places[index];
      }
    });
    return place;
  };
}

function createNeighborFinder<Feature extends Coordinates>(
  features: Feature[],
  radiusMeters: number,
) {
  const tree = createPointIndex(createPointArrays(features));
  return (position: Coordinates): Feature | undefined =>
    features[tree.findNearestPoint(position, radiusMeters) ?? -1];
}

/** The finders return the empty string where the locality is unknown. */
export function createLocalityFinder({
  streetFeatures,
  pointsOfInterest,
}: OsmFeatures) {
  const findStreetFeature = createNeighborFinder(
    streetFeatures,
    MAPPED_RADIUS_METERS,
  );
  const findAddressWithCity = createNeighborFinder(
    streetFeatures.filter(feature => feature.city),
    ADDRESS_CITY_RADIUS_METERS,
  );
  const findNearestCity = createPlaceFinder(
    pointsOfInterest,
    CITY_RADIUS_METERS,
  );
  const findDistrict = createPlaceFinder(
    pointsOfInterest,
    DISTRICT_RADIUS_METERS,
  );
  const findCity = (position: Coordinates) =>
    findAddressWithCity(position)?.city ??
    findNearestCity(position)?.name ??
    '';
  return {
    findCity,
    /** Returns "District, City". */
    findLocality(position: Coordinates, city = findCity(position)) {
      const district = findDistrict(position);
      const names =
        district && findCity(district) === city
          ? [district.name, city]
          : [city];
      return [...new Set(names)].filter(Boolean).join(', ');
    },
    isInsideExtract: (position: Coordinates) =>
      hasCoordinates(position) && findStreetFeature(position) !== undefined,
  };
}

export type LocalityFinder = ReturnType<typeof createLocalityFinder>;
