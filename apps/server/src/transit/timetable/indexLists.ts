import { NO_INDEX } from './noIndex';

/** List `key` is `values[offsets[key]]` up to, excluding, `values[offsets[key + 1]]`. */
export interface IndexLists {
  offsets: Int32Array;
  values: Int32Array;
}

export function getIndexList(lists: IndexLists, key: number): Int32Array {
  return lists.values.subarray(lists.offsets[key], lists.offsets[key + 1]);
}

/** List `key` holds, ascending, each index with `keys[index] === key`. `NO_INDEX` keys are left out. */
export function groupIndexesByKey(
  keys: ArrayLike<number>,
  keyCount: number,
): IndexLists {
  const offsets = new Int32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) {
    if (keys[index] !== NO_INDEX) {
      offsets[keys[index] + 1]++;
    }
  }
  for (let key = 0; key < keyCount; key++) {
    offsets[key + 1] += offsets[key];
  }
  const values = new Int32Array(offsets[keyCount]);
  const nextOffsets = offsets.slice();
  for (let index = 0; index < keys.length; index++) {
    if (keys[index] !== NO_INDEX) {
      values[nextOffsets[keys[index]]++] = index;
    }
  }
  return { offsets, values };
}

/** Returns the start of each list in their concatenation, followed by the total length. */
export function createOffsets(lengths: ArrayLike<number>): Int32Array {
  const offsets = new Int32Array(lengths.length + 1);
  for (let index = 0; index < lengths.length; index++) {
    offsets[index + 1] = offsets[index] + lengths[index];
  }
  return offsets;
}
