import type { AnalyzedText, Term } from './analyzeText';
import type { PlaceIndex } from './createPlaceIndex';
import { isNumericToken } from './normalizeText';
import {
  findCorrections,
  findPrefixRange,
  type TermRange,
} from './termDictionary';

/** The quality of a match in tenths of a score point. 0 means no match. */
export const EXACT_QUALITY = 60;
const PREFIX_PENALTY = 12;
const TYPO_PENALTY = 30;
const LOCALITY_PENALTY = 3;
const MIN_TYPO_LENGTH = 3;
const MIN_TYPO_PREFIX_LENGTH = 5;

export interface WordMatches {
  /** The entries whose name matches at least one word of the query. */
  entryIndexes: number[];
  /** Per entry, the matched words of its name. */
  nameWordMasks: Uint16Array;
  /** The best match of each query word, at `entryIndex * wordCount + wordIndex`. */
  qualities: Uint8Array;
}

export function matchQueryWords(
  {
    entries,
    dictionary,
    postingOffsets,
    postingEntryIndexes,
    postingWordMasks,
  }: PlaceIndex,
  { words, terms }: AnalyzedText,
): WordMatches {
  const entryIndexes: number[] = [];
  const nameWordMasks = new Uint16Array(entries.length);
  const qualities = new Uint8Array(entries.length * words.length);

  function addTerms(
    term: Term,
    { start, end }: TermRange,
    quality: number,
  ): void {
    // A term covers one word or two adjacent ones.
    const lastWordIndex = 31 - Math.clz32(term.wordMask);
    const firstWordIndex = 31 - Math.clz32(term.wordMask & -term.wordMask);
    for (
      let posting = postingOffsets[start];
      posting < postingOffsets[end];
      posting++
    ) {
      const entryIndex = postingEntryIndexes[posting];
      const wordMask = postingWordMasks[posting];
      if (wordMask !== 0 && nameWordMasks[entryIndex] === 0) {
        entryIndexes.push(entryIndex);
      }
      nameWordMasks[entryIndex] |= wordMask;
      const postingQuality = quality - (wordMask === 0 ? LOCALITY_PENALTY : 0);
      for (
        let wordIndex = firstWordIndex;
        wordIndex <= lastWordIndex;
        wordIndex++
      ) {
        const index = entryIndex * words.length + wordIndex;
        qualities[index] = Math.max(qualities[index], postingQuality);
      }
    }
  }

  /** `range` holds the terms that start with `spelling`. */
  function addSpelling(
    term: Term,
    spelling: string,
    range: TermRange,
    allowsPrefix: boolean,
  ): void {
    const quality = EXACT_QUALITY - (spelling === term.text ? 0 : TYPO_PENALTY);
    const exactEnd = range.start + Number(dictionary[range.start] === spelling);
    addTerms(term, { start: range.start, end: exactEnd }, quality);
    if (allowsPrefix) {
      addTerms(
        term,
        { start: exactEnd, end: range.end },
        quality - PREFIX_PENALTY,
      );
    }
  }

  for (const term of terms.filter(({ kind }) => kind !== 'unfolded')) {
    const { text, kind } = term;
    const isNumber = isNumericToken(text);
    addSpelling(term, text, findPrefixRange(dictionary, text), !isNumber);
    if (kind === 'word' && !isNumber && text.length >= MIN_TYPO_LENGTH) {
      for (const [spelling, range] of findCorrections(dictionary, text)) {
        addSpelling(
          term,
          spelling,
          range,
          text.length >= MIN_TYPO_PREFIX_LENGTH,
        );
      }
    }
  }
  return { entryIndexes, nameWordMasks, qualities };
}
