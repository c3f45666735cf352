import FlatQueue from 'flatqueue';
import { UNREACHABLE } from '../getTransferSeconds';
import type { RangeQuery } from './RangeQuery';
import type { SearchSpace, StopWalk } from './SearchSpace';

/** Yields `firstTime` with all targets, then each later time at which a journey can end, with its targets. */
export function* iterateEndTimes(
  space: SearchSpace,
  { targets, maxEndTime }: RangeQuery,
  firstTime: number,
): Generator<[number, StopWalk[]]> {
  const queue = new FlatQueue<StopWalk>();
  let endTime = firstTime;
  let dueTargets = targets;
  while (endTime <= maxEndTime) {
    yield [endTime, dueTargets];
    for (const target of dueTargets) {
      const minTime = endTime - target.seconds + 1;
      queue.push(
        target,
        space.findNextEventTime('alighting', target.stopIndex, minTime) +
          target.seconds,
      );
    }
    endTime = queue.peekValue()!;
    dueTargets = [];
    while (queue.peekValue() === endTime) {
      dueTargets.push(queue.pop()!);
    }
  }
}

export function findNextStartTime(
  space: SearchSpace,
  sources: StopWalk[],
  minStartTime: number,
): number {
  return sources.reduce(
    (startTime, { stopIndex, seconds }) =>
      Math.min(
        startTime,
        space.findNextEventTime('boarding', stopIndex, minStartTime + seconds) -
          seconds,
      ),
    UNREACHABLE,
  );
}

/** Counts the events between two times, at all stops and at the busiest one. */
export function countEvents(
  space: SearchSpace,
  eventName: 'boarding' | 'alighting',
  walks: StopWalk[],
  minTime: number,
  maxTime: number,
) {
  let totalCount = 0;
  let maxStopCount = 0;
  for (const { stopIndex } of walks) {
    const previousCount = totalCount;
    space.visitRuns(eventName, stopIndex, minTime, maxTime, () => {
      totalCount++;
      return true;
    });
    maxStopCount = Math.max(maxStopCount, totalCount - previousCount);
  }
  return { totalCount, maxStopCount };
}
