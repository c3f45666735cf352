import { getMetersBetween } from '@taktline/core';
import { createPointIndex } from '../../geometry/createPointIndex';
import { createPointArrays } from '../../geometry/PointArrays';
import { getOrCreate, groupBy } from '../../grouping';
import { DisjointSets } from '../collections/DisjointSets';
import {
  LOCATION_PLATFORM,
  LOCATION_STATION,
  type GtfsStop,
  type GtfsStops,
} from '../gtfs/readStops';

const MERGE_RADIUS_METERS = 300;
/** Keeps a chain of stops that are all named after one street from becoming one station. */
const MAX_MERGED_DIAMETER_METERS = 500;

function getLocationRank({ locationType }: GtfsStop): number {
  return [LOCATION_PLATFORM, LOCATION_STATION].indexOf(locationType);
}

/** Independent of the row order, so that a station keeps its id in the next feed. */
function compareStops(first: GtfsStop, second: GtfsStop): number {
  return (
    getLocationRank(second) - getLocationRank(first) ||
    (first.id < second.id ? -1 : 1)
  );
}

function listGroups(stops: GtfsStops, sets: DisjointSets): GtfsStop[][] {
  const groups = groupBy(stops.values(), stop => sets.findRoot(stop.index));
  return [...groups.values()].map(group => group.sort(compareStops));
}

function findSameNamePairs(stops: GtfsStop[]) {
  const names = stops.map(stop => stop.name.toLowerCase());
  const stopTree = createPointIndex(createPointArrays(stops));
  const pairs: { first: GtfsStop; second: GtfsStop; meters: number }[] = [];
  stops.forEach((first, firstIndex) => {
    if (first.name && !Number.isNaN(first.lat)) {
      stopTree.visitPointsWithin(
        first,
        MERGE_RADIUS_METERS,
        (index, meters) => {
          if (index > firstIndex && names[index] === names[firstIndex]) {
            pairs.push({ first, second: stops[index], meters });
          }
        },
      );
    }
  });
  return pairs.sort((left, right) => left.meters - right.meters);
}

/** Returns the stops of each station. The first one gives the station its id and name. */
export function groupStopsIntoStations(stops: GtfsStops): GtfsStop[][] {
  const sets = new DisjointSets(stops.size);
  // Siblings form a station even if stops.txt lacks their parent.
  const parents = new Map(stops);
  for (const stop of stops.values()) {
    if (stop.parentId) {
      sets.mergeSets(
        stop.index,
        getOrCreate(parents, stop.parentId, () => stop).index,
      );
    }
  }

  const mainStops = listGroups(stops, sets).map(([mainStop]) => mainStop);
  const clusters = new Map(mainStops.map(stop => [stop, [stop]]));
  for (const { first, second } of findSameNamePairs(mainStops)) {
    const firstCluster = clusters.get(first)!;
    const secondCluster = clusters.get(second)!;
    const canMerge =
      firstCluster !== secondCluster &&
      firstCluster.every(stop =>
        secondCluster.every(
          other => getMetersBetween(stop, other) <= MAX_MERGED_DIAMETER_METERS,
        ),
      );
    if (canMerge) {
      const cluster = firstCluster.concat(secondCluster);
      cluster.forEach(stop => clusters.set(stop, cluster));
      sets.mergeSets(first.index, second.index);
    }
  }
  return listGroups(stops, sets);
}
