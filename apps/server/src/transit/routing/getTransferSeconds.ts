import {
  DEFAULT_TRANSFER,
  FORBIDDEN_TRANSFER,
  NO_WALK,
  TIMED_TRANSFER,
} from '../timetable/Transfers';
import {
  DEFAULT_WALK_SPEED,
  getWalkSeconds,
  type TransferOptions,
} from './RoutingOptions';

/** Exceeds every time and duration in the router; sums of a few still fit 31 bits. */
export const UNREACHABLE = 1 << 27;

const MIN_TRANSFER_SECONDS = 120;
const TRANSFER_BUFFER_SECONDS = 60;

/** The least time from arrival to departure under one rule, or `UNREACHABLE`. */
export function getTransferSeconds(
  ruleSeconds: number,
  meters: number,
  { walkSpeed, extraTransferSeconds }: TransferOptions,
): number {
  if (ruleSeconds === FORBIDDEN_TRANSFER || meters === NO_WALK) {
    return UNREACHABLE;
  }
  if (ruleSeconds === TIMED_TRANSFER) {
    return 0;
  }
  const walkSeconds = getWalkSeconds(meters, walkSpeed);
  if (ruleSeconds === DEFAULT_TRANSFER) {
    return (
      Math.max(MIN_TRANSFER_SECONDS, walkSeconds + TRANSFER_BUFFER_SECONDS) +
      extraTransferSeconds
    );
  }
  // The feed's time assumes the default speed, so a slower rider needs the difference too.
  const slowdownSeconds = Math.max(
    0,
    walkSeconds - getWalkSeconds(meters, DEFAULT_WALK_SPEED),
  );
  return ruleSeconds + slowdownSeconds + extraTransferSeconds;
}
