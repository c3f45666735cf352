import { TransitModeSchema, type TransitMode } from '@taktline/core';
import * as v from 'valibot';

export const WALK_SPEEDS = ['slow', 'normal', 'fast'] as const;
export const EXTRA_TRANSFER_MINUTES = [0, 2, 5, 10] as const;
export const TRANSFER_LIMITS = [2, 1, 0] as const;

export const RoutingOptionsSchema = v.object({
  /** Stored as exclusions, so that a mode that the region adds later is enabled. */
  excludedModes: v.array(TransitModeSchema),
  walkSpeed: v.picklist(WALK_SPEEDS),
  extraTransferMinutes: v.picklist(EXTRA_TRANSFER_MINUTES),
  maxTransfers: v.nullable(v.picklist(TRANSFER_LIMITS)),
  isStepFree: v.boolean(),
});
export type RoutingOptions = v.InferOutput<typeof RoutingOptionsSchema>;

export const DEFAULT_ROUTING_OPTIONS: RoutingOptions = {
  excludedModes: [],
  walkSpeed: 'normal',
  extraTransferMinutes: 0,
  maxTransfers: null,
  isStepFree: false,
};

export function getEnabledModes(
  regionModes: TransitMode[],
  { excludedModes }: RoutingOptions,
) {
  return regionModes.filter(mode => !excludedModes.includes(mode));
}
