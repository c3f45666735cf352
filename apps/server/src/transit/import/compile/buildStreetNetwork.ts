import { hasCoordinates } from '../../geometry/hasCoordinates';
import { createPointArrays } from '../../geometry/PointArrays';
import { groupBy } from '../../grouping';
import type { StreetGraph, StreetNetwork } from '../../streets/StreetNetwork';
import { createOffsets } from '../../timetable/indexLists';
import { createModeMask } from '../../timetable/modeMasks';
import { WHEELCHAIR_NO, WHEELCHAIR_YES } from '../../timetable/Timetable';
import { LOCATION_ENTRANCE, type GtfsStop } from '../gtfs/readStops';
import { markSnappableEdges } from '../osm/markSnappableEdges';
import type { StopService } from './measureStopService';

/** Platforms of these modes are at street level even when their station has entrances. */
const STREET_LEVEL_MODES = createModeMask(['bus', 'tram']);

export function buildStreetNetwork(
  graph: StreetGraph | null,
  stops: GtfsStop[],
  platforms: Set<GtfsStop>,
  { modeMasks }: StopService,
): StreetNetwork {
  const positions = stops.map(stop =>
    platforms.has(stop) ? stop : { lat: NaN, lon: NaN },
  );
  if (graph) {
    markSnappableEdges(graph, positions.filter(hasCoordinates));
  }
  const entrancesByParentId = groupBy(
    stops.filter(
      stop =>
        stop.locationType === LOCATION_ENTRANCE &&
        stop.parentId &&
        hasCoordinates(stop),
    ),
    stop => stop.parentId,
  );
  const stopEntrances = stops.map(stop =>
    modeMasks[stop.index] & ~STREET_LEVEL_MODES
      ? (entrancesByParentId.get(stop.parentId) ?? [])
      : [],
  );
  const entrances = stopEntrances.flat();
  return {
    graph,
    stops: {
      ...createPointArrays(positions),
      isWheelchairAccessible: Uint8Array.from(stops, stop =>
        Number(stop.wheelchairBoarding === WHEELCHAIR_YES),
      ),
      entranceOffsets: createOffsets(stopEntrances.map(list => list.length)),
      entrances: {
        ...createPointArrays(entrances),
        hasSteps: Uint8Array.from(entrances, entrance =>
          Number(entrance.wheelchairBoarding === WHEELCHAIR_NO),
        ),
      },
    },
  };
}
