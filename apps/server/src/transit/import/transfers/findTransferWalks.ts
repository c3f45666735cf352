import { getMetersBetween } from '@taktline/core';
import { groupBy } from '../../grouping';
import { createWalkRouter } from '../../streets/createWalkRouter';
import { estimateWalkMeters } from '../../streets/estimateWalkMeters';
import type { StreetNetwork } from '../../streets/StreetNetwork';
import type { GtfsStop } from '../gtfs/readStops';
import type { TransferWalks } from './transferSources';

const TRANSFER_RADIUS_METERS = 500;
/** Twenty minutes: a longer way around a river or a motorway is no transfer. */
const MAX_TRANSFER_WALK_METERS = 1500;

export function findTransferWalks(
  streets: StreetNetwork,
  stops: GtfsStop[],
  platforms: GtfsStop[],
): TransferWalks {
  const walkRouter = createWalkRouter(streets);
  const stopsByParentId = groupBy(
    platforms.filter(stop => stop.parentId),
    stop => stop.parentId,
  );
  const walks: Record<keyof TransferWalks, number[]> = {
    fromStopIndexes: [],
    toStopIndexes: [],
    meters: [],
    stepFreeMeters: [],
  };

  function measureWalks(
    from: GtfsStop,
    avoidSteps: boolean,
  ): Map<number, number> {
    const metersByStop = new Map<number, number>();
    walkRouter.findStopWalks(
      from.index,
      { maxMeters: MAX_TRANSFER_WALK_METERS, avoidSteps },
      (stopIndex, meters) => {
        if (
          getMetersBetween(from, stops[stopIndex]) <= TRANSFER_RADIUS_METERS
        ) {
          metersByStop.set(stopIndex, meters);
        }
      },
    );
    // OSM rarely has the passages between the platforms of one station.
    for (const sibling of stopsByParentId.get(from.parentId) ?? []) {
      if (!(getMetersBetween(from, sibling) > TRANSFER_RADIUS_METERS)) {
        metersByStop.set(
          sibling.index,
          Math.min(
            estimateWalkMeters(from, sibling),
            metersByStop.get(sibling.index) ?? Infinity,
          ),
        );
      }
    }
    metersByStop.delete(from.index);
    return metersByStop;
  }

  for (const from of platforms) {
    const shortestWalks = measureWalks(from, false);
    const stepFreeWalks = streets.graph
      ? measureWalks(from, true)
      : shortestWalks;
    for (const [toStopIndex, meters] of shortestWalks) {
      const stepFreeMeters = stepFreeWalks.get(toStopIndex) ?? Infinity;
      walks.fromStopIndexes.push(from.index);
      walks.toStopIndexes.push(toStopIndex);
      walks.meters.push(meters);
      walks.stepFreeMeters.push(Math.max(meters, stepFreeMeters));
    }
  }
  return walks;
}
