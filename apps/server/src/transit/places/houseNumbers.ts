import type { PlaceData } from '../snapshot/PlaceData';
import { isNumericToken, splitIntoTokens } from './normalizeText';

const LIST_PATTERN = /(\d+)(?:\s*[-–]\s*(\d+))?/g;

export interface HouseNumber {
  number: number;
  /** The number with its letter: `22b`. */
  key: string;
  /** The words of the query that spell it. */
  wordMask: number;
}

/** Every number in a query may be the house number, with or without a letter that follows it. */
export function listHouseNumbers(words: string[]): HouseNumber[] {
  return words.flatMap((word, index) => {
    // A leading zero marks a postal code.
    if (!isNumericToken(word) || word.startsWith('0')) {
      return [];
    }
    const houseNumber = {
      number: Number(word),
      key: word,
      wordMask: 1 << index,
    };
    const letter = words[index + 1] ?? '';
    return /^\p{L}$/u.test(letter)
      ? [
          { ...houseNumber, key: word + letter, wordMask: 3 << index },
          houseNumber,
        ]
      : [houseNumber];
  });
}

/** `text` is a number, a list (`2;4`) or a range on one side of the street (`2-8`). */
function includesNumber(text: string, number: number): boolean {
  if (/^\d+ ?\D?$/.test(text)) {
    return parseInt(text, 10) === number;
  }
  return [...text.matchAll(LIST_PATTERN)].some(([, firstText, lastText]) => {
    const first = Number(firstText);
    const last = Number(lastText ?? firstText);
    return (
      number === first ||
      number === last ||
      (first < number && number < last && (number - first) % 2 === 0)
    );
  });
}

/** Returns the address with exactly this house number, else those that share or include its digits. */
export function findAddressIndexes(
  { streets, addresses }: PlaceData,
  streetIndex: number,
  { number, key }: HouseNumber,
): number[] {
  const addressIndexes: number[] = [];
  const end = streets.addressOffsets[streetIndex + 1];
  for (let index = streets.addressOffsets[streetIndex]; index < end; index++) {
    const text = addresses.houseNumbers[index];
    if (includesNumber(text, number)) {
      if (splitIntoTokens(text).join('') === key) {
        return [index];
      }
      addressIndexes.push(index);
    }
  }
  return addressIndexes;
}
