import { findPartitionIndex } from '../timetable/binarySearch';

/** Sorted by UTF-16 code unit, so the terms with one prefix are adjacent. */
export type TermDictionary = string[];

/** Indexes into the dictionary; `end` is exclusive. */
export interface TermRange {
  start: number;
  end: number;
}

export function findPrefixRange(
  dictionary: TermDictionary,
  prefix: string,
  range: TermRange = { start: 0, end: dictionary.length },
): TermRange {
  const hasPrefix = (index: number) => dictionary[index].startsWith(prefix);
  const start = findPartitionIndex(
    range.start,
    range.end,
    index => dictionary[index] < prefix,
  );
  const end =
    start < range.end && hasPrefix(start)
      ? findPartitionIndex(start, range.end, hasPrefix)
      : start;
  return { start, end };
}

/** Returns the distinct characters that follow `prefix` in the terms of `range`. */
function listNextCharacters(
  dictionary: TermDictionary,
  prefix: string,
  range: TermRange,
): string[] {
  const characters: string[] = [];
  let index = range.start + Number(dictionary[range.start] === prefix);
  while (index < range.end) {
    const character = dictionary[index][prefix.length];
    characters.push(character);
    index = findPrefixRange(dictionary, prefix + character, range).end;
  }
  return characters;
}

/**
 * Maps each string that is one deletion, insertion, substitution or
 * transposition away from `text` to the terms that start with it. Matching
 * prefixes corrects a typo before the word is complete.
 */
export function findCorrections(
  dictionary: TermDictionary,
  text: string,
): Map<string, TermRange> {
  const corrections = new Map<string, TermRange>();
  for (let editIndex = 0; editIndex < text.length; editIndex++) {
    const head = text.slice(0, editIndex);
    const tail = text.slice(editIndex);
    const headRange = findPrefixRange(dictionary, head);
    if (headRange.start === headRange.end) {
      break;
    }
    const editedTails = [
      tail.slice(1),
      tail.slice(1, 2) + tail[0] + tail.slice(2),
    ];
    for (const character of listNextCharacters(dictionary, head, headRange)) {
      editedTails.push(character + tail, character + tail.slice(1));
    }
    for (const editedTail of editedTails) {
      const range = findPrefixRange(dictionary, head + editedTail, headRange);
      if (editedTail !== tail && range.start < range.end) {
        corrections.set(head + editedTail, range);
      }
    }
  }
  return corrections;
}
