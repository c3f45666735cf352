import { getMetersBetween, type Coordinates, type Place } from '@taktline/core';
import { ApiError } from '../../http/ApiError';
import { getStationIndex } from '../stops/getStationIndex';
import type { WalkEndpoint } from '../streets/createWalkLocator';
import { getIndexList } from '../timetable/indexLists';
import {
  createStationPlace,
  getStopCoordinates,
} from '../timetable/stationRecords';
import type { JourneyContext } from './JourneyContext';
import type { EndpointQuery } from './JourneyQuery';
import {
  findPositionWalks,
  findStationWalks,
  MAX_STOP_DISTANCE_METERS,
  type EndpointWalk,
} from './walks/findEndpointWalks';
import {
  estimateWalkPath,
  getEndpointCoordinates,
  traceWalkPath,
  type WalkPath,
} from './walks/walkPaths';

/** The origin or the destination of one request, with the walks that join it to the network. */
export class Endpoint {
  readonly place: Place;
  readonly walks: EndpointWalk[];
  private readonly anchors: WalkEndpoint[];
  private readonly walkPaths = new Map<number, WalkPath>();

  /** Throws 404 `stop_not_found` or 422 `outside_region`. */
  constructor(
    private readonly context: JourneyContext,
    private readonly parameter: 'from' | 'to',
    readonly query: EndpointQuery,
  ) {
    const { timetable, streets } = context;
    if (typeof query === 'string') {
      const stationIndex = getStationIndex(timetable, query);
      this.place = createStationPlace(timetable, stationIndex);
      this.walks = findStationWalks(context, stationIndex);
      this.anchors = [
        ...getIndexList(timetable.stations.platforms, stationIndex),
      ].filter(platform => !Number.isNaN(streets.stops.lats[platform]));
      return;
    }
    const { lat, lon } = query;
    this.place = {
      id: `geo:${lat},${lon}`,
      type: 'address',
      name: '',
      lat,
      lon,
      locality: null,
      modes: [],
    };
    this.walks = findPositionWalks(context, query);
    this.anchors = [];
    if (this.walks.length === 0) {
      throw new ApiError(
        422,
        'outside_region',
        `Parameter "${parameter}": no stop can be reached within ${MAX_STOP_DISTANCE_METERS} m`,
        { details: { parameter } },
      );
    }
  }

  /** The served platform nearest to `position`, else the endpoint's own position. */
  findNearestAnchor(position: Coordinates): WalkEndpoint {
    const getMeters = (anchor: WalkEndpoint) =>
      getMetersBetween(
        position,
        getEndpointCoordinates(this.context.timetable, anchor),
      );
    const [nearestAnchor] = this.anchors.toSorted(
      (left, right) => getMeters(left) - getMeters(right),
    );
    return nearestAnchor ?? { lat: this.place.lat, lon: this.place.lon };
  }

  /** The access or egress walk of a journey that uses `stopIndex`; null if there is no distance to walk. */
  getWalkPath(stopIndex: number): WalkPath | null {
    const { context, walkPaths } = this;
    const walk = this.walks.find(
      candidate => candidate.stopIndex === stopIndex,
    );
    const anchor =
      walk?.anchor ??
      this.findNearestAnchor(getStopCoordinates(context.timetable, stopIndex));
    const [from, to] =
      this.parameter === 'from' ? [anchor, stopIndex] : [stopIndex, anchor];
    // A platform change can move a refreshed journey out of walking range.
    if (!walk) {
      return estimateWalkPath(context, from, to);
    }
    if (walk.meters > 0 && !walkPaths.has(stopIndex)) {
      walkPaths.set(stopIndex, traceWalkPath(context, from, to, walk.meters));
    }
    return walkPaths.get(stopIndex) ?? null;
  }
}
