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

  /**
   * Visits, route by route, the runs with the event at `stop` at or after
   * `minTime`. `visitRun` returns whether to continue with the route's next run.
   */
  visitRuns(
    eventName: 'boarding' | 'alighting',
    stop: number,
    minTime: number,
    visitRun: (runStop: RunStop, time: number) => boolean,
  ): void {
    if (!this.isStopUsable(stop)) {
      return;
    }
    for (const routes of this.network.layers) {
      const event =
        eventName === 'boarding' ? routes.boarding : routes.alighting;
      const { offsets, values } = routes.table.routeStopsByStop;
      for (let index = offsets[stop]; index < offsets[stop + 1]; index++) {
        const routeStop = values[index];
        if (!routes.permitsEvent(event, routeStop, this.excludedMask)) {
          continue;
        }
        const position = routes.getPosition(routeStop);
        const endRun = routes.getEndRun(routeStop);
        let run = routes.findFirstRun(event, routeStop, minTime, endRun);
        while (
          run !== endRun &&
          visitRun(
            { routes, routeStop, run },
            routes.getTime(event, run, position),
          )
        ) {
          run = routes.getNextRun(run, endRun);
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
    this.visitRuns(eventName, stop, minTime, (_, time) => {
      nextTime = Math.min(nextTime, time);
      return false;
    });
    return nextTime;
  }
}
