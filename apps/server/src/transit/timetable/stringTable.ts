import { findPartitionIndex } from './binarySearch';
import { NO_INDEX } from './noIndex';

/** UTF-8 strings outside the JavaScript heap, so that threads share one copy. */
export interface StringTable {
  bytes: Uint8Array;
  /** One more entry than there are strings. */
  offsets: Int32Array;
}

/** A string table that can also be searched by value. */
export interface IdTable extends StringTable {
  sortedIndexes: Int32Array;
}

const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

export function createStringTable(strings: readonly string[]): StringTable {
  const offsets = new Int32Array(strings.length + 1);
  strings.forEach((text, index) => {
    offsets[index + 1] = offsets[index] + Buffer.byteLength(text);
  });
  const bytes = new Uint8Array(offsets[strings.length]);
  const buffer = Buffer.from(bytes.buffer);
  strings.forEach((text, index) => buffer.write(text, offsets[index]));
  return { bytes, offsets };
}

export function createIdTable(ids: readonly string[]): IdTable {
  const sortedIndexes = [...ids.keys()].sort((left, right) =>
    ids[left] < ids[right] ? -1 : Number(ids[left] > ids[right]),
  );
  return {
    ...createStringTable(ids),
    sortedIndexes: new Int32Array(sortedIndexes),
  };
}

export function countStrings(table: StringTable): number {
  return table.offsets.length - 1;
}

export function getString(
  { bytes, offsets }: StringTable,
  index: number,
): string {
  const start = offsets[index];
  const end = offsets[index + 1];
  return start === end ? '' : decoder.decode(bytes.subarray(start, end));
}

/** Returns `NO_INDEX` for an unknown `id`. */
export function findIdIndex(table: IdTable, id: string): number {
  const { sortedIndexes } = table;
  const getId = (rank: number) => getString(table, sortedIndexes[rank]);
  const firstRank = findPartitionIndex(
    0,
    sortedIndexes.length,
    rank => getId(rank) < id,
  );
  return firstRank < sortedIndexes.length && getId(firstRank) === id
    ? sortedIndexes[firstRank]
    : NO_INDEX;
}
