import type { AnalyzedText, Term } from './analyzeText';
import { isSuffixWord } from './canonicalizeToken';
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
const MIN_TYPO_LENGTH = 3;
const MIN_TYPO_PREFIX_LENGTH = 5;

export interface WordMatches {
  /** The entries whose name matches at least one word of the query. */
  entryIndexes: number[];
  /** Per document, the matched words of its name. */
  nameWordMasks: Uint16Array;
  /** The best match of each query word, at `documentIndex * wordCount + wordIndex`. */
  qualities: Uint8Array;
}

function canContainTypo({ text, kind }: Term): boolean {
  return (
    kind !== 'variant' &&
    text.length >= MIN_TYPO_LENGTH &&
    !isNumericToken(text) &&
    !isSuffixWord(text)
  );
}

export function matchQueryWords(
  placeIndex: PlaceIndex,
  { words, terms }: AnalyzedText,
): WordMatches {
  const { entries, dictionary, postingOffsets, snapshot } = placeIndex;
  const documentCount = entries.length + snapshot.places.localityNames.length;
  const entryIndexes: number[] = [];
  const nameWordMasks = new Uint16Array(documentCount);
  const qualities = new Uint8Array(documentCount * words.length);

  /** Only a better match counts, so the prefix of a word does not also cover the word joined to it. */
  function addPosting(
    posting: number,
    wordIndex: number,
    quality: number,
  ): void {
    const documentIndex = placeIndex.postingDocumentIndexes[posting];
    const qualityIndex = documentIndex * words.length + wordIndex;
    if (quality > qualities[qualityIndex]) {
      if (
        nameWordMasks[documentIndex] === 0 &&
        documentIndex < entries.length
      ) {
        entryIndexes.push(documentIndex);
      }
      qualities[qualityIndex] = quality;
      nameWordMasks[documentIndex] |= placeIndex.postingWordMasks[posting];
    }
  }

  function addTerms(
    term: Term,
    { start, end }: TermRange,
    quality: number,
  ): void {
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      if (term.wordMask & (1 << wordIndex)) {
        for (
          let posting = postingOffsets[start];
          posting < postingOffsets[end];
          posting++
        ) {
          addPosting(posting, wordIndex, quality);
        }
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

  let knownWordMask = 0;
  for (const term of terms) {
    const { text, kind, wordMask } = term;
    // A typo can form a digraph, but a word that exists when folded has none.
    if (kind === 'unfolded' && (wordMask & ~knownWordMask) === 0) {
      continue;
    }
    const range = findPrefixRange(dictionary, text);
    knownWordMask |= range.start < range.end ? wordMask : 0;
    addSpelling(term, text, range, !isNumericToken(text));
    if (canContainTypo(term)) {
      const allowsPrefix = text.length >= MIN_TYPO_PREFIX_LENGTH;
      findCorrections(dictionary, text).forEach((correctedRange, spelling) =>
        addSpelling(term, spelling, correctedRange, allowsPrefix),
      );
    }
  }
  return { entryIndexes, nameWordMasks, qualities };
}
