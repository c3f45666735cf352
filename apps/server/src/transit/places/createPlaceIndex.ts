import type { Snapshot } from '../snapshot/Snapshot';
import { groupIndexesByKey } from '../timetable/indexLists';
import { analyzeText } from './analyzeText';
import { listPlaceEntries, type PlaceEntry } from './listPlaceEntries';
import type { TermDictionary } from './termDictionary';

/**
 * An inverted index whose documents are the entries' names, followed by the
 * localities' names. House numbers are not indexed.
 */
export interface PlaceIndex {
  snapshot: Snapshot;
  entries: PlaceEntry[];
  /** Per entry, the words of its name that a complete query contains. */
  significantWordMasks: Uint16Array;
  wordCounts: Uint8Array;
  dictionary: TermDictionary;
  /** Term `n` owns postings `postingOffsets[n]` up to, excluding, `postingOffsets[n + 1]`. */
  postingOffsets: Int32Array;
  postingDocumentIndexes: Int32Array;
  /** The words of the name that the term covers. */
  postingWordMasks: Uint16Array;
}

/** Riders leave out the town of "Heidelberg, Bismarckplatz" and "Zoo Heidelberg". */
function getSignificantWordMask(
  entry: PlaceEntry,
  words: string[],
  localityWords: string[],
): number {
  const commaIndex = entry.type === 'stop' ? entry.name.indexOf(',') : -1;
  const townWordCount =
    commaIndex < 0
      ? 0
      : analyzeText(entry.name.slice(0, commaIndex)).words.length;
  const mask = words.reduce(
    (bits, word, index) =>
      index < townWordCount || localityWords.includes(word)
        ? bits
        : bits | (1 << index),
    0,
  );
  return mask || (1 << words.length) - 1;
}

export function createPlaceIndex(snapshot: Snapshot): PlaceIndex {
  const entries = listPlaceEntries(snapshot);
  const termTexts: string[] = [];
  const documentIndexes: number[] = [];
  const wordMasks: number[] = [];
  function addDocument(name: string, documentIndex: number): string[] {
    const { words, terms } = analyzeText(name);
    for (const { text, wordMask } of terms) {
      termTexts.push(text);
      documentIndexes.push(documentIndex);
      wordMasks.push(wordMask);
    }
    return words;
  }
  const localityWords = snapshot.places.localityNames.map(
    (name, localityIndex) => addDocument(name, entries.length + localityIndex),
  );
  const entryWords = entries.map((entry, entryIndex) =>
    addDocument(entry.name, entryIndex),
  );
  const significantWordMasks = Uint16Array.from(entries, (entry, entryIndex) =>
    getSignificantWordMask(
      entry,
      entryWords[entryIndex],
      localityWords[entry.localityIndex],
    ),
  );

  const dictionary = [...new Set(termTexts)].sort();
  const termIndexes = new Map(dictionary.map((text, index) => [text, index]));
  const { offsets, values } = groupIndexesByKey(
    termTexts.map(text => termIndexes.get(text)!),
    dictionary.length,
  );
  return {
    snapshot,
    entries,
    significantWordMasks,
    wordCounts: Uint8Array.from(entryWords, words => words.length),
    dictionary,
    postingOffsets: offsets,
    postingDocumentIndexes: values.map(index => documentIndexes[index]),
    postingWordMasks: new Uint16Array(values.map(index => wordMasks[index])),
  };
}
