import { NO_INDEX } from '../../timetable/noIndex';

/** Assigns consecutive indexes to distinct strings, and `NO_INDEX` to the empty string. */
export class StringPool {
  readonly values: string[] = [];
  private readonly indexByValue = new Map([['', NO_INDEX]]);

  internString(value: string): number {
    let index = this.indexByValue.get(value);
    if (index === undefined) {
      // A substring would keep the whole chunk of its file in memory.
      const copy = structuredClone(value);
      index = this.values.push(copy) - 1;
      this.indexByValue.set(copy, index);
    }
    return index;
  }
}
