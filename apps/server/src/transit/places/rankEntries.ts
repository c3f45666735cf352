import { getMetersBetween, type Coordinates, type Place } from '@taktline/core';
import FlatQueue from 'flatqueue';
import { analyzeText } from './analyzeText';
import type { PlaceIndex } from './createPlaceIndex';
import { createTextScorer } from './createTextScorer';
import { findAddresses, listHouseNumbers } from './houseNumbers';
import type { PlaceEntry } from './listPlaceEntries';
import { matchQueryWords } from './matchQueryWords';

export const MAX_PLACE_COUNT = 10;
/** A text match this much worse than that of the first result is dropped. */
const MAX_TEXT_SCORE_GAP = 4.5;
const ADDRESS_BONUS = 1;
const WRONG_SUFFIX_PENALTY = 1;
const PENALTY_PER_DISTANCE_DOUBLING = 0.5;
const NEARBY_METERS = 2000;
/** From outside the region, every result is equally far. */
const MAX_DISTANCE_METERS = 60_000;

export interface PlaceQuery {
  text: string;
  position?: Coordinates;
  type?: Place['type'];
}

export interface RankedEntry {
  entry: PlaceEntry;
  textScore: number;
  /** The street's addresses that match the house number in the query. */
  addressIndexes: number[];
}

function getDistancePenalty(entry: PlaceEntry, position: Coordinates): number {
  const meters = getMetersBetween(position, entry);
  // `meters` is NaN for a station without coordinates.
  const boundedMeters =
    meters < MAX_DISTANCE_METERS ? meters : MAX_DISTANCE_METERS;
  return (
    PENALTY_PER_DISTANCE_DOUBLING * Math.log2(1 + boundedMeters / NEARBY_METERS)
  );
}

/** The score is the text match plus importance, minus a penalty for distance. Best first. */
export function rankEntries(
  index: PlaceIndex,
  { text, position, type }: PlaceQuery,
): RankedEntry[] {
  const query = analyzeText(text);
  const matches = matchQueryWords(index, query);
  const getTextScore = createTextScorer(index, query.words, matches);
  const houseNumbers = listHouseNumbers(query.words);
  const queue = new FlatQueue<RankedEntry>();
  let minScore = -Infinity;

  for (const entryIndex of matches.entryIndexes) {
    const entry = index.entries[entryIndex];
    if (type && entry.type !== type) {
      continue;
    }
    let textScore = getTextScore(entryIndex, 0);
    let addressIndexes: number[] = [];
    for (const houseNumber of entry.type === 'address' ? houseNumbers : []) {
      const addressScore =
        getTextScore(entryIndex, houseNumber.wordMask) + ADDRESS_BONUS;
      if (addressScore > Math.max(textScore, minScore - entry.importance)) {
        const { indexes, isComplete } = findAddresses(
          index.snapshot.places,
          entry.sourceIndex,
          houseNumber,
        );
        const foundScore =
          addressScore - (isComplete ? 0 : WRONG_SUFFIX_PENALTY);
        if (indexes.length > 0 && foundScore > textScore) {
          textScore = foundScore;
          addressIndexes = indexes;
        }
      }
    }
    // The entry's index breaks ties, so the order of the query's words cannot.
    let score = textScore + entry.importance - entryIndex * 1e-12;
    if (position && score > minScore) {
      score -= getDistancePenalty(entry, position);
    }
    if (score > minScore) {
      queue.push({ entry, textScore, addressIndexes }, score);
      if (queue.length > MAX_PLACE_COUNT) {
        queue.pop();
        minScore = queue.peekValue()!;
      }
    }
  }

  const rankedEntries = Array.from({ length: queue.length }, () =>
    queue.pop()!,
  ).reverse();
  return rankedEntries.filter(
    ({ textScore }) =>
      textScore > rankedEntries[0].textScore - MAX_TEXT_SCORE_GAP,
  );
}
