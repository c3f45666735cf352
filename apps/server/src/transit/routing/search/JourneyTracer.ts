import type { RunStop } from '../network/DirectedRoutes';
import { ROUND_COUNT } from '../network/StopLabels';
import { findInSeatRuns } from './findInSeatRuns';
import type { JourneySummary, RangeQuery } from './RangeQuery';
import type { SearchSpace } from './SearchSpace';
import type { SearchState } from './SearchState';

/** A linked list of the runs of a journey, in the query's direction. */
export interface TracedLeg {
  boarding: RunStop;
  alightingRouteStop: number;
  continuesInSeat: boolean;
  next: TracedLeg | null;
}

interface Path {
  firstLeg: TracedLeg | null;
  walkMeters: number;
}

const NO_PATH: Path = { firstLeg: null, walkMeters: Infinity };

function selectShorterWalk(
  best: Path,
  path: Path,
  leadingMeters: number,
): Path {
  const walkMeters = leadingMeters + path.walkMeters;
  return walkMeters < best.walkMeters
    ? { firstLeg: path.firstLeg, walkMeters }
    : best;
}

/**
 * Finds, among the journeys with one summary, the one with the least walking.
 * It moves from the sources to the targets and follows only runs that the labels
 * of the range search prove to be in time, so the scan stores no parent pointers.
 */
export class JourneyTracer {
  private readonly transferPaths = new Map<number, Path>();

  constructor(
    private readonly space: SearchSpace,
    private readonly rangeState: SearchState,
    private readonly query: RangeQuery,
    private readonly summary: JourneySummary,
  ) {}

  traceLegs(): TracedLeg | null {
    const { startTime, round } = this.summary;
    let best = NO_PATH;
    for (const { stopIndex, seconds, meters } of this.query.sources) {
      const path = this.traceFromStop(
        stopIndex,
        startTime + seconds,
        round,
        null,
      );
      best = selectShorterWalk(best, path, meters);
    }
    return best.firstLeg;
  }

  /** `round` counts the boardings that remain, this one included. */
  private traceFromStop(
    stop: number,
    minTime: number,
    round: number,
    getMinTime: ((boarding: RunStop) => number) | null,
  ): Path {
    const maxTime = 0 - this.rangeState.arrivalLabels.getTime(stop, round);
    if (minTime > maxTime) {
      return NO_PATH;
    }
    let best = NO_PATH;
    this.space.visitRuns(
      'boarding',
      stop,
      minTime,
      maxTime,
      (boarding, time) => {
        const isPermitted = getMinTime === null || time >= getMinTime(boarding);
        const path = isPermitted ? this.traceRun(boarding, round, []) : NO_PATH;
        best = selectShorterWalk(best, path, 0);
        return path === NO_PATH;
      },
    );
    return best;
  }

  /** `inSeatRunKeys` holds the runs since the last boarding, which ends a cycle of in-seat transfers. */
  private traceRun(
    boarding: RunStop,
    round: number,
    inSeatRunKeys: number[],
  ): Path {
    const { routes, run } = boarding;
    const { sign, alighting, table } = routes;
    const lastRouteStop = routes.getLastRouteStop(boarding.routeStop);
    let best = NO_PATH;
    let routeStop = boarding.routeStop;
    function considerPath(
      { firstLeg: next, walkMeters }: Path,
      continuesInSeat: boolean,
    ): void {
      if (walkMeters < best.walkMeters) {
        best = {
          firstLeg: {
            boarding,
            alightingRouteStop: routeStop,
            continuesInSeat,
            next,
          },
          walkMeters,
        };
      }
    }
    while (routeStop !== lastRouteStop) {
      routeStop += sign;
      const time = routes.getTime(
        alighting,
        run,
        routes.getPosition(routeStop),
      );
      if (time > this.summary.endTime || best.walkMeters === 0) {
        return best;
      }
      if (table.stopFlags[routeStop] & alighting.flag) {
        considerPath(
          this.traceAlighting({ routes, routeStop, run }, time, round - 1),
          false,
        );
      }
    }
    const runKeys = [...inSeatRunKeys, this.space.getRunKey(boarding)];
    for (const next of findInSeatRuns(this.space, {
      routes,
      routeStop,
      run,
    })) {
      if (!runKeys.includes(this.space.getRunKey(next))) {
        considerPath(this.traceRun(next, round, runKeys), true);
      }
    }
    return best;
  }

  private traceAlighting(arrival: RunStop, time: number, round: number): Path {
    const { space } = this;

    const { stopIndexes } = arrival.routes.table;
    const stop = stopIndexes[arrival.routeStop];
    if (!space.isStopUsable(stop)) {
      return NO_PATH;
    }
    if (round === 0) {
      const walk = this.query.targets.find(
        target =>
          target.stopIndex === stop &&
          time + target.seconds <= this.summary.endTime,
      );
      return walk ? { firstLeg: null, walkMeters: walk.meters } : NO_PATH;
    }
    if (
      time + this.rangeState.boardingLabels.getTime(stop, round) > 0 &&
      !space.rules.hasSpecificRules(stop)
    ) {
      return NO_PATH;
    }
    const runStopKey =
      space.getRunKey(arrival) * stopIndexes.length + arrival.routeStop;
    const key = runStopKey * ROUND_COUNT + round;
    let path = this.transferPaths.get(key);
    if (!path) {
      path = this.traceTransfers(arrival, time, round);
      this.transferPaths.set(key, path);
    }
    return path;
  }

  private traceTransfers(arrival: RunStop, time: number, round: number): Path {
    const { space } = this;
    const { rules } = space;
    const { edges, hasSpecificRules } = rules.graph;
    const stop = arrival.routes.table.stopIndexes[arrival.routeStop];
    const sourceRules = rules.findSourceRules(
      stop,
      space.getRuleSubject(arrival),
    );
    let best = NO_PATH;
    for (
      let edge = edges.offsets[stop];
      edge < edges.offsets[stop + 1];
      edge++
    ) {
      if (rules.meters[edge] >= best.walkMeters) {
        continue;
      }
      const path = hasSpecificRules[edge]
        ? this.traceFromStop(
            edges.values[edge],
            time,
            round,
            boarding =>
              time +
              rules.getRequiredSeconds(
                sourceRules,
                edge,
                space.getRuleSubject(boarding),
              ),
          )
        : this.traceFromStop(
            edges.values[edge],
            time + rules.getEdgeSeconds(edge),
            round,
            null,
          );
      best = selectShorterWalk(best, path, rules.meters[edge]);
    }
    return best;
  }
}
