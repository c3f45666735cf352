import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';
import { updateFavorite } from '../store/favoriteActions';
import type { Favorite } from '../store/favoritesStore';
import type { ServedLine } from '../utils/servedLines';
import { useAppServices } from './useAppServices';

/** Stores the lines that `favorite` uses whenever a new `result` for it arrives. */
export function useServedLinesUpdate<Result>(
  favorite: Favorite | undefined,
  result: Result | undefined,
  getServedLines: (knownLines: ServedLine[], result: Result) => ServedLine[],
) {
  const { stores } = useAppServices();
  const storeLines = useEffectEvent((newResult: Result) => {
    const servedLines =
      favorite && getServedLines(favorite.servedLines, newResult);
    if (favorite && !isEqual(servedLines, favorite.servedLines)) {
      void stores.favorites.updateState(state =>
        updateFavorite(state, favorite, { servedLines }),
      );
    }
  });
  useEffect(() => {
    if (result !== undefined) {
      storeLines(result);
    }
  }, [result]);
}
