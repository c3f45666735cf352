import type { Snapshot } from '../snapshot/Snapshot';
import { groupIndexesByKey } from '../timetable/indexLists';
import { analyzeText, type AnalyzedText } from './analyzeText';
import { listPlaceEntries, type PlaceEntry } from './listPlaceEntries';
import type { TermDictionary } from './termDictionary';

/** An inverted index over names and localities. House numbers are not indexed. */
export interface PlaceIndex {
  snapshot: Snapshot;
  entries: PlaceEntry[];
  /** Per entry, the words of its name that a complete query contains. */
  significantWordMasks: Uint16Array;
  dictionary: TermDictionary;
  /** Term `n` owns postings `postingOffsets[n]` up to, excluding, `postingOffsets[n + 1]`. */
  postingOffsets: Int32Array;
  postingEntryIndexes: Int32Array;
  /** The words of the name that the term covers; 0 for a term of the locality. */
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
  const localities = new Map<string, AnalyzedText>(
    snapshot.places.localityNames.map(name => [name, analyzeText(name)]),
  );
  const significantWordMasks = new Uint16Array(entries.length);
  const termTexts: string[] = [];
  const entryIndexes: number[] = [];
  const wordMasks: number[] = [];
  entries.forEach((entry, entryIndex) => {
    function addPosting(text: string, wordMask: number): void {
      termTexts.push(text);
      entryIndexes.push(entryIndex);
      wordMasks.push(wordMask);
    }
    const name = analyzeText(entry.name);
    const locality = localities.get(entry.locality)!;
    name.terms.forEach(term => addPosting(term.text, term.wordMask));
    locality.terms.forEach(term => addPosting(term.text, 0));
    significantWordMasks[entryIndex] = getSignificantWordMask(
      entry,
      name.words,
      locality.words,
    );
  });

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
    dictionary,
    postingOffsets: offsets,
    postingEntryIndexes: values.map(index => entryIndexes[index]),
    postingWordMasks: new Uint16Array(values.map(index => wordMasks[index])),
  };
}
