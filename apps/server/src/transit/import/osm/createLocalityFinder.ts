import type { Coordinates } from '@taktline/core';
import { createPointIndex } from '../../geometry/createPointIndex';
import { createPointArrays, hasCoordinates } from '../../geometry/PointArrays';
import type { OsmFeatures, PointOfInterest } from './readOsmExtract';

const NEIGHBOR_RADIUS_METERS = 300;
/** How far from its center a place lends its name. Extracts rarely have complete boundaries. */
const CITY_RADIUS_METERS = {
  'place=city': 10_000,
  'place=town': 4000,
  'place=village': 2000,
  'place=hamlet': 500,
};
const DISTRICT_RADIUS_METERS = { 'place=suburb': 2000 };

function createPlaceNameFinder(
  pointsOfInterest: PointOfInterest[],
  radiusByCategory: Record<string, number>,
) {
  const places = pointsOfInterest.filter(
    ({ category }) => category in radiusByCategory,
  );
  const placeTree = createPointIndex(createPointArrays(places));
  const maxRadiusMeters = Math.max(...Object.values(radiusByCategory));
  return (position: Coordinates): string => {
    let name = '';
    let minRelativeDistance = 1;
    placeTree.visitPointsWithin(position, maxRadiusMeters, (index, meters) => {
      const relativeDistance =
        meters / radiusByCategory[places[index].category];
      if (relativeDistance < minRelativeDistance) {
        minRelativeDistance = relativeDistance;
        name = places[index].name;
      }
    });
    return name;
  };
}

function createNeighborFinder<Feature extends Coordinates>(
  features: Feature[],
) {
  const tree = createPointIndex(createPointArrays(features));
  return (position: Coordinates): Feature | undefined =>
    features[tree.findNearestPoint(position, NEIGHBOR_RADIUS_METERS) ?? -1];
}

/** The finders return the empty string where the locality is unknown. */
export function createLocalityFinder({
  streetFeatures,
  pointsOfInterest,
}: OsmFeatures) {
  const findStreetFeature = createNeighborFinder(streetFeatures);
  const findAddressWithCity = createNeighborFinder(
    streetFeatures.filter(feature => feature.city),
  );
  const findNearestCity = createPlaceNameFinder(
    pointsOfInterest,
    CITY_RADIUS_METERS,
  );
  const findDistrict = createPlaceNameFinder(
    pointsOfInterest,
    DISTRICT_RADIUS_METERS,
  );
  const findCity = (position: Coordinates) =>
    findAddressWithCity(position)?.city ?? findNearestCity(position);
  return {
    findCity,
    /** Returns "District, City". */
    findLocality: (position: Coordinates, city = findCity(position)) =>
      [...new Set([findDistrict(position), city])].filter(Boolean).join(', '),
    isInsideExtract: (position: Coordinates) =>
      hasCoordinates(position) && findStreetFeature(position) !== undefined,
  };
}

export type LocalityFinder = ReturnType<typeof createLocalityFinder>;
