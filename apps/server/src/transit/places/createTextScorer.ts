import { isSuffixWord } from './canonicalizeToken';
import type { PlaceIndex } from './createPlaceIndex';
import { EXACT_QUALITY, type WordMatches } from './matchQueryWords';
import { isNumericToken } from './normalizeText';

const LOCALITY_QUALITY_PENALTY = 3;
/** A postal code, or a house number that the street lacks. */
const MISSING_NUMBER_PENALTY = 2;
const MISSING_WORD_PENALTY = 7;
/** Applies in full when the query contains none of the name's significant words. */
const INCOMPLETE_NAME_PENALTY = 2.5;
const OMITTED_TOWN_WORD_PENALTY = 0.4;

function countBits(mask: number): number {
  let bitCount = 0;
  for (let bits = mask; bits !== 0; bits &= bits - 1) {
    bitCount++;
  }
  return bitCount;
}

/**
 * The returned function scores an entry from 0, for a query that equals its
 * name, down to -Infinity. One word of a longer query may be missing from the
 * entry. `houseNumberMask` names the query words to read as a house number.
 */
export function createTextScorer(
  { entries, significantWordMasks, wordCounts }: PlaceIndex,
  words: string[],
  { nameWordMasks, qualities }: WordMatches,
): (entryIndex: number, houseNumberMask: number) => number {
  const isNumber = words.map(isNumericToken);
  const isDistinctive = words.map(
    word => word.length > 2 && !isNumericToken(word) && !isSuffixWord(word),
  );

  return (entryIndex, houseNumberMask) => {
    const localityOffset =
      (entries.length + entries[entryIndex].localityIndex) * words.length;
    let penalty = 0;
    let hasMissingWord = false;
    let hasDistinctiveMatch = false;
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const quality =
        qualities[entryIndex * words.length + wordIndex] ||
        qualities[localityOffset + wordIndex] - LOCALITY_QUALITY_PENALTY;
      if (houseNumberMask & (1 << wordIndex)) {
        // The number in "Straße des 17. Juni" is part of the name.
        penalty +=
          isNumber[wordIndex] && quality > 0 ? MISSING_NUMBER_PENALTY : 0;
      } else if (quality > 0) {
        penalty += (EXACT_QUALITY - quality) / 10;
        hasDistinctiveMatch ||=
          isDistinctive[wordIndex] && quality === EXACT_QUALITY;
      } else if (isNumber[wordIndex]) {
        penalty += MISSING_NUMBER_PENALTY;
      } else if (hasMissingWord) {
        return -Infinity;
      } else {
        hasMissingWord = true;
        penalty += MISSING_WORD_PENALTY;
      }
    }
    if (hasMissingWord && !hasDistinctiveMatch) {
      return -Infinity;
    }
    const significantMask = significantWordMasks[entryIndex];
    const unmatchedMask =
      ((1 << wordCounts[entryIndex]) - 1) & ~nameWordMasks[entryIndex];
    return -(
      penalty +
      OMITTED_TOWN_WORD_PENALTY * countBits(unmatchedMask & ~significantMask) +
      INCOMPLETE_NAME_PENALTY *
        (countBits(unmatchedMask & significantMask) /
          countBits(significantMask))
    );
  };
}
