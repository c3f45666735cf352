import { WHEELCHAIR_NO } from '../../timetable/Timetable';
import { UNREACHABLE } from '../getTransferSeconds';
import type { RunStop } from '../network/DirectedRoutes';
import type { DirectedNetwork } from '../network/Network';
import { NOT_WHEELCHAIR_ACCESSIBLE } from '../network/RouteTable';
import type { RoutingOptions } from '../RoutingOptions';
import {
  createRuleSubject,
  TransferRules,
  type RuleSubject,
} from '../TransferRules';

/** A walk between an endpoint of the journey and a stop. */
export interface StopWalk {
  stopIndex: number;
  meters: number;
  seconds: number;
}

/** The part of a directed network that a rider's options permit. */
export class SearchSpace {
  readonly rules: TransferRules;
  /** Routes with one of these attribute bits are not used. */
  readonly excludedMask: number;
  readonly edgeSeconds: Int32Array;
  readonly maxRound: number;
  private readonly stepFree: boolean;

  constructor(
    readonly network: DirectedNetwork,
    options: RoutingOptions,
  ) {
    this.rules = new TransferRules(network.transfers, options);
    this.excludedMask = ~(
      options.modeMask | (options.stepFree ? 0 : NOT_WHEELCHAIR_ACCESSIBLE)
    );
    this.edgeSeconds = network.memory.edgeSecondsCache.getEdgeSeconds(
      this.rules,
    );
    this.maxRound = options.maxChanges + 1;
    this.stepFree = options.stepFree;
  }

  isStopUsable(stop: number): boolean {
    return (
      !this.stepFree ||
      this.network.timetable.stops.wheelchairBoarding[stop] !== WHEELCHAIR_NO
    );
  }

  getRuleSubject({ routes: { table }, routeStop, run }: RunStop): RuleSubject {
    const lineIndex = table.lineIndexes[table.routeIndexes[routeStop]];
    return createRuleSubject(
      this.network.timetable,
      lineIndex,
      table.tripIndexes[run],
    );
  }

  /** Identifies a run across layers. */
  getRunKey({ routes, run }: RunStop): number {
    const { layers } = this.network;
    return run * layers.length + layers.indexOf(routes);
  }

  /**
   * Visits, route by route, the runs with the event at `stop` between two times.
   * `visitRun` returns whether to continue with the route's next run.
   */
  visitRuns(
    eventName: 'boarding' | 'alighting',
    stop: number,
    minTime: number,
    maxTime: number,
    visitRun: (runStop: RunStop, time: number) => boolean,
  ): void {
    if (!this.isStopUsable(stop)) {
      return;
    }
    for (const routes of this.network.layers) {
      const event =
        eventName === 'boarding' ? routes.boarding : routes.alighting;
      const { stopEntries, stopEntryOffsets, stopFlags } = routes.table;
      for (
        let entry = stopEntryOffsets[stop];
        entry < stopEntryOffsets[stop + 1];
        entry += 4
      ) {
        const routeStop = stopEntries[entry];
        if (
          (stopFlags[routeStop] & event.flag) === 0 ||
          !routes.isRouteIncluded(stopEntries[entry + 1], this.excludedMask)
        ) {
          continue;
        }
        const position = routes.getPosition(routeStop);
        const endRun = routes.getEndRun(routeStop);
        const firstRun = routes.findFirstRun(event, routeStop, minTime, endRun);
        for (
          let run = firstRun;
          run !== endRun;
          run = routes.getNextRun(run, endRun)
        ) {
          const time = routes.getTime(event, run, position);
          if (time > maxTime || !visitRun({ routes, routeStop, run }, time)) {
            break;
          }
        }
      }
    }
  }

  /** The time of the first such event at `stop` at or after `minTime`, or `UNREACHABLE`. */
  findNextEventTime(
    eventName: 'boarding' | 'alighting',
    stop: number,
    minTime: number,
  ): number {
    let nextTime = UNREACHABLE;
    this.visitRuns(eventName, stop, minTime, UNREACHABLE, (_, time) => {
      nextTime = Math.min(nextTime, time);
      return false;
    });
    return nextTime;
  }
}
