import { createRuleSubject, TransferRules } from '../../routing/TransferRules';
import type { TransitLeg } from '../../routing/TransitLeg';
import { getIndexList } from '../../timetable/indexLists';
import { NO_WALK } from '../../timetable/Transfers';
import type { JourneyContext } from '../JourneyContext';
import { getArrival, getDeparture } from '../records/legEvents';
import { estimateWalkPath, traceWalkPath, type WalkPath } from './walkPaths';

/** Returns null for a transfer on one platform. */
export function findTransferWalk(
  context: JourneyContext,
  fromLeg: TransitLeg,
  toLeg: TransitLeg,
): WalkPath | null {
  const { timetable, options } = context;
  const fromStop = getArrival(fromLeg).stopIndex;
  const toStop = getDeparture(toLeg).stopIndex;
  if (fromStop === toStop) {
    return null;
  }
  const graph = timetable.transfers.forward;
  const rules = new TransferRules(graph, options);
  const edgePosition = getIndexList(graph.edges, fromStop).indexOf(toStop);
  const edge = graph.edges.offsets[fromStop] + edgePosition;
  // A platform change can leave a refreshed journey without a listed transfer.
  if (edgePosition === -1 || rules.meters[edge] === NO_WALK) {
    return estimateWalkPath(context, fromStop, toStop);
  }
  const [source, target] = [fromLeg, toLeg].map(({ trip }) =>
    createRuleSubject(timetable, trip.lineIndex, trip.tripIndex),
  );
  const requiredSeconds = rules.getRequiredSeconds(
    rules.findSourceRules(fromStop, source),
    edge,
    target,
  );
  const path = traceWalkPath(context, fromStop, toStop, rules.meters[edge]);
  // The feed's transfer time overrides the estimate from the distance.
  return { ...path, seconds: Math.min(path.seconds, requiredSeconds) };
}
