import { formatInstant, type TransitMode } from '@taktline/core';
import type { TimeSelection } from '../utils/journeySearch';
import { getEnabledModes, type RoutingOptions } from '../utils/routingOptions';
import type { JourneyParameters } from './createTransitApi';

/** `normal` is the server's default. */
const WALK_METERS_PER_SECOND = { slow: 0.9, normal: undefined, fast: 1.6 };

export type SearchParameters = Omit<
  JourneyParameters,
  'from' | 'to' | 'cursor'
>;

/** Leaves every parameter that has the server's default value undefined. */
export function getJourneyParameters(
  time: TimeSelection,
  options: RoutingOptions,
  regionModes: TransitMode[],
): SearchParameters {
  const modes = getEnabledModes(regionModes, options);
  return {
    time: time.type === 'now' ? undefined : formatInstant(time.timeMs),
    arriveBy: time.type === 'arrive' || undefined,
    lastConnection: time.type === 'last' || undefined,
    modes:
      modes.length > 0 && modes.length < regionModes.length ? modes : undefined,
    walkSpeed: WALK_METERS_PER_SECOND[options.walkSpeed],
    extraTransferSeconds: options.extraTransferMinutes * 60 || undefined,
    maxChanges: options.maxTransfers ?? undefined,
    stepFree: options.isStepFree || undefined,
  };
}
