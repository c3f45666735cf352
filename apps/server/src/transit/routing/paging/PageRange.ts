import { invertSign, type Sign } from '../network/Sign';

const RANK_COUNT = 16;

/**
 * The journeys from which one page takes the first few. A forward range is
 * ordered by arrival; a backward range by departure, descending.
 *
 * A key is `time * RANK_COUNT + rank`, with the time in epoch seconds. A journey's
 * forward key uses its arrival, and its backward key its negated departure.
 * Neither is shared by two Pareto-optimal journeys, so keys split them exactly.
 * At least one bound is set.
 */
export interface PageRange {
  sign: Sign;
  /** Inclusive bound of the key in the range's own direction. */
  minKey: number | null;
  /** Exclusive bound of the key in the opposite direction. */
  oppositeEndKey: number | null;
}

/** `rank` is the number of transfers plus one, or 0 for a cancelled journey. */
export function createKey(signedTime: number, rank: number): number {
  return signedTime * RANK_COUNT + rank;
}

function getKeyTime(key: number): number {
  return Math.floor(key / RANK_COUNT);
}

/** Forward: journeys that depart at or after `epochSeconds`. Backward: those that arrive by then. */
export function createFirstRange(sign: Sign, epochSeconds: number): PageRange {
  return {
    sign,
    minKey: null,
    oppositeEndKey: createKey(1 - sign * epochSeconds, 0),
  };
}

/** The signed time before which no journey of `range` starts. */
export function getMinStartTime({ oppositeEndKey }: PageRange): number {
  return oppositeEndKey === null ? -Infinity : -getKeyTime(oppositeEndKey - 1);
}

/** The signed time before which no journey of `range` ends. */
export function getMinEndTime(range: PageRange): number {
  const minStartTime = getMinStartTime(range);
  return range.minKey === null
    ? minStartTime
    : Math.max(minStartTime, getKeyTime(range.minKey));
}

/** The journeys that precede `range`, in the opposite direction. */
export function invertRange({
  sign,
  minKey,
  oppositeEndKey,
}: PageRange): PageRange {
  return {
    sign: invertSign(sign),
    minKey: minKey === null ? oppositeEndKey : null,
    oppositeEndKey: minKey,
  };
}
