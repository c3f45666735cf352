import type { Coordinates, Place } from '@taktline/core';
import FlatQueue from 'flatqueue';
import { getDistanceBetween } from '../geometry/distance';
import { analyzeText } from './analyzeText';
import type { PlaceIndex } from './createPlaceIndex';
import { createTextScorer } from './createTextScorer';
import { findAddressIndexes, listHouseNumbers } from './houseNumbers';
import type { PlaceEntry } from './listPlaceEntries';
import { matchQueryWords } from './matchQueryWords';

export const MAX_PLACE_COUNT = 10;
/** Results this far below the best one are noise. */
const MAX_SCORE_GAP = 5;
const ADDRESS_BONUS = 1;
const PENALTY_PER_DISTANCE_DOUBLING = 0.4;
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
  score: number;
  /** The street's addresses that match the house number in the query. */
  addressIndexes: number[];
}

function getDistancePenalty(entry: PlaceEntry, position: Coordinates): number {
  const meters = getDistanceBetween(position, entry);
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
    let score = getTextScore(entryIndex, 0) + entry.importance;
    let addressIndexes: number[] = [];
    for (const houseNumber of entry.type === 'address' ? houseNumbers : []) {
      const addressScore =
        getTextScore(entryIndex, houseNumber.wordMask) +
        entry.importance +
        ADDRESS_BONUS;
      if (addressScore > Math.max(score, minScore)) {
        const foundIndexes = findAddressIndexes(
          index.snapshot.places,
          entry.sourceIndex,
          houseNumber,
        );
        if (foundIndexes.length > 0) {
          score = addressScore;
          addressIndexes = foundIndexes;
        }
      }
    }
    if (position && score > minScore) {
      score -= getDistancePenalty(entry, position);
    }
    // The entry's index breaks ties, so the order of the query's words cannot.
    score -= entryIndex * 1e-12;
    if (score > minScore) {
      queue.push({ entry, score, addressIndexes }, score);
      if (queue.length > MAX_PLACE_COUNT) {
        minScore = queue.pop()!.score;
      }
    }
  }

  const rankedEntries = Array.from({ length: queue.length }, () =>
    queue.pop()!,
  ).reverse();
  return rankedEntries.filter(
    ({ score }) => score > rankedEntries[0].score - MAX_SCORE_GAP,
  );
}
