import { getIndexList } from '../../timetable/indexLists';
import { NO_INDEX } from '../../timetable/noIndex';
import type { Closure, RealtimeOverlay } from '../../timetable/RealtimeOverlay';
import type { Timetable } from '../../timetable/Timetable';
import { TRIP_STATUSES, type TripStatus } from '../../timetable/TripInstance';
import { buildPlannedRoutes } from './buildPlannedRoutes';
import { buildRealtimeRoutes } from './buildRealtimeRoutes';
import { DirectedRoutes } from './DirectedRoutes';
import type { Network, SearchMemory } from './Network';
import type { RouteTable } from './RouteTable';
import { createDirected, selectDirected, type Directed } from './Sign';
import {
  addInSeatEdges,
  addRouteEdges,
  addTransferEdges,
} from './stationEdges';
import { buildStationGraphs, type StationGraph } from './stationGraph';
import type { TimeWindow } from './TimeWindow';

interface Layer {
  routes: Directed<DirectedRoutes>;
  stationGraphs: Directed<StationGraph>;
}

export interface RealtimeNetworks {
  overlay: RealtimeOverlay;
  running: Network;
  /** The cancelled trips alone. */
  cancelled: Network;
}

/** The routes around one day. A new overlay rebuilds only the routes of its own trips. */
export class DayNetwork {
  private readonly plannedLayer: Layer;
  private networks: RealtimeNetworks | undefined;

  constructor(
    private readonly timetable: Timetable,
    private readonly memory: Directed<SearchMemory>,
    private readonly window: TimeWindow,
    closures: Closure[],
  ) {
    this.plannedLayer = this.createLayer(
      buildPlannedRoutes(timetable, window, closures),
      true,
    );
  }

  /** Invalidates the networks of the previous overlay. */
  applyOverlay(overlay: RealtimeOverlay): RealtimeNetworks {
    if (this.networks?.overlay !== overlay) {
      this.markReplacedRuns(overlay);
      this.networks = {
        overlay,
        running: this.createNetwork([
          this.plannedLayer,
          ...this.createRealtimeLayers(overlay, 'running'),
        ]),
        cancelled: this.createNetwork(
          this.createRealtimeLayers(overlay, 'cancelled'),
        ),
      };
    }
    return this.networks;
  }

  private markReplacedRuns({ trips }: RealtimeOverlay): void {
    const { isReplaced, runsByTrip, serviceDays } =
      this.plannedLayer.routes.forward.table;
    isReplaced.fill(0);
    trips.tripIndexes.forEach((tripIndex, row) => {
      const runs =
        tripIndex === NO_INDEX ? [] : getIndexList(runsByTrip, tripIndex);
      for (const run of runs) {
        if (serviceDays[run] === trips.serviceDays[row]) {
          isReplaced[run] = 1;
        }
      }
    });
  }

  private createRealtimeLayers(
    overlay: RealtimeOverlay,
    status: TripStatus,
  ): Layer[] {
    if (!overlay.trips.statuses.includes(TRIP_STATUSES.indexOf(status))) {
      return [];
    }
    const table = buildRealtimeRoutes(
      this.timetable,
      this.window,
      overlay,
      status,
    );
    return [this.createLayer(table, false)];
  }

  private createLayer(table: RouteTable, includesTransfers: boolean): Layer {
    return {
      routes: createDirected(sign => new DirectedRoutes(table, sign)),
      stationGraphs: buildStationGraphs(this.timetable, addEdge => {
        addRouteEdges(table, addEdge);
        if (includesTransfers) {
          addTransferEdges(this.timetable, addEdge);
          addInSeatEdges(this.timetable, addEdge);
        }
      }),
    };
  }

  private createNetwork(layers: Layer[]): Network {
    return {
      baseTime: this.window.baseTime,
      ...createDirected(sign => ({
        sign,
        timetable: this.timetable,
        layers: layers.map(layer => selectDirected(layer.routes, sign)),
        stationGraphs: layers.map(layer =>
          selectDirected(layer.stationGraphs, sign),
        ),
        transfers: selectDirected(this.timetable.transfers, sign),
        memory: selectDirected(this.memory, sign),
      })),
    };
  }
}
