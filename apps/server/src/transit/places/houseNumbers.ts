import type { PlaceData } from '../snapshot/PlaceData';
import { isNumericToken, splitIntoTokens } from './normalizeText';

const MAX_CANDIDATE_COUNT = 5;

export interface HouseNumber {
  number: number;
  /** The `b` of `22b` or the `1` of `22/1`. */
  suffix?: string;
  /** The words of the query that spell it. */
  wordMask: number;
}

/** Any number in a query may be the house number, with or without the word that follows it. */
export function listHouseNumbers(words: string[]): HouseNumber[] {
  return words
    .flatMap((word, index): HouseNumber[] => {
      // A leading zero marks a postal code.
      if (!isNumericToken(word) || word.startsWith('0')) {
        return [];
      }
      const houseNumber = { number: Number(word), wordMask: 1 << index };
      const suffix = words[index + 1] ?? '';
      return /^(\p{L}|\d{1,3})$/u.test(suffix)
        ? [{ ...houseNumber, suffix, wordMask: 3 << index }, houseNumber]
        : [houseNumber];
    })
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** A range such as `2-8` covers one side of the street. */
function includesNumber(text: string, number: number): boolean {
  const first = parseInt(text, 10);
  if (first >= number || !text.includes('-')) {
    return first === number;
  }
  const last = parseInt(text.split('-')[1], 10);
  return number === last || (number < last && (number - first) % 2 === 0);
}

/**
 * Returns the address with exactly this house number, else those that share or
 * include its number. `isComplete` is false when none of them has its suffix.
 */
export function findAddresses(
  { streets, addresses }: PlaceData,
  streetIndex: number,
  { number, suffix }: HouseNumber,
): { indexes: number[]; isComplete: boolean } {
  const indexes: number[] = [];
  const end = streets.addressOffsets[streetIndex + 1];
  for (let index = streets.addressOffsets[streetIndex]; index < end; index++) {
    const text = addresses.houseNumbers[index];
    if (includesNumber(text, number)) {
      const [digits, ...suffixes] = splitIntoTokens(text);
      if (Number(digits) === number && suffixes.join('') === (suffix ?? '')) {
        return { indexes: [index], isComplete: true };
      }
      indexes.push(index);
    }
  }
  return { indexes, isComplete: suffix === undefined };
}
