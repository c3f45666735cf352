export const MAX_CHANGES = 8;
/** Meters per second. */
export const DEFAULT_WALK_SPEED = 1.25;
export const MAX_WALK_SPEED = 2.5;

export interface TransferOptions {
  walkSpeed: number;
  extraTransferSeconds: number;
  stepFree: boolean;
}

export interface RoutingOptions extends TransferOptions {
  maxChanges: number;
  modeMask: number;
}

export function getWalkSeconds(meters: number, walkSpeed: number): number {
  return Math.ceil(meters / walkSpeed);
}
