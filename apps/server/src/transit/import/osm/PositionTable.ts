import type { Coordinates } from '@taktline/core';
import { findPartitionIndex } from '../../timetable/binarySearch';
import { GrowableArray } from '../collections/GrowableArray';

/** OSM stores coordinates with seven decimal places. */
const UNITS_PER_DEGREE = 1e7;

/** Node positions by OSM id. A Map would be larger and holds at most 2^24 entries. */
export class PositionTable {
  private readonly ids = new GrowableArray(Float64Array);
  private readonly lats = new GrowableArray(Int32Array);
  private readonly lons = new GrowableArray(Int32Array);
  private previousId = -Infinity;
  private isSorted = true;

  addPosition(id: number, { lat, lon }: Coordinates): void {
    this.isSorted &&= id > this.previousId;
    this.previousId = id;
    this.ids.push(id);
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
  }

  /** Call after the last `addPosition`. */
  createLookup() {
    const ids = this.ids.getValues();
    const lats = this.lats.getValues();
    const lons = this.lons.getValues();
    const order = new Uint32Array(ids.length).map((_zero, index) => index);
    if (!this.isSorted) {
      order.sort((first, second) => ids[first] - ids[second]);
    }

    function findNodeIndex(id: number): number {
      const rank = findPartitionIndex(
        0,
        order.length,
        index => ids[order[index]] < id,
      );
      return ids[order[rank]] === id ? order[rank] : -1;
    }

    return {
      nodeCount: ids.length,
      /** Leaves out the ids that are missing from the extract. */
      findNodeIndexes: (nodeIds: number[]) =>
        nodeIds.map(findNodeIndex).filter(index => index >= 0),
      getPosition: (index: number): Coordinates => ({
        lat: lats[index] / UNITS_PER_DEGREE,
        lon: lons[index] / UNITS_PER_DEGREE,
      }),
    };
  }
}

export type NodeLookup = ReturnType<PositionTable['createLookup']>;
