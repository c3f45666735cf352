import type { TripInstance } from '../../timetable/TripInstance';

/** Returns the first item with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(
  items: Item[],
  getCost: (item: Item) => number,
): Item {
  return items.reduce((best, item) =>
    getCost(item) < getCost(best) ? item : best,
  );
}

/** Returns the instance whose planned run is nearest to `time`, in epoch seconds. */
export function findNearestInstance(
  instances: TripInstance[],
  time: number,
): TripInstance {
  return findMinimum(instances, ({ stopTimes }) =>
    Math.max(
      stopTimes[0].plannedDeparture - time,
      time - stopTimes[stopTimes.length - 1].plannedArrival,
    ),
  );
}
