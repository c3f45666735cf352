/**
 * Returns the first index in `[start, end)` for which `isBefore` is false, or
 * `end`. `isBefore` must be true for a prefix of the range and false after it.
 */
export function findPartitionIndex(
  start: number,
  end: number,
  isBefore: (index: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
