import { isSameEndpoint, type JourneyEndpoint } from '../utils/journeyEndpoint';
import type { Favorite, FavoriteKind, Favorites } from './favoritesStore';

export const MAX_FAVORITE_COUNT = 50;

export function findFavoriteJourney(
  favorites: Favorites,
  from: JourneyEndpoint,
  to: JourneyEndpoint,
) {
  return favorites.journeys.find(
    ({ fromPlace, toPlace }) =>
      isSameEndpoint(fromPlace, from) && isSameEndpoint(toPlace, to),
  );
}

export function findFavoriteStation(favorites: Favorites, stopId: string) {
  return favorites.stations.find(station => station.stopId === stopId);
}

/** Why `favorite` cannot be added; null when it can. */
export function getRejectionReason(favorites: Favorites, favorite: Favorite) {
  const duplicate =
    favorite.kind === 'journeys'
      ? findFavoriteJourney(favorites, favorite.fromPlace, favorite.toPlace)
      : findFavoriteStation(favorites, favorite.stopId);
  if (duplicate) {
    return 'duplicate';
  }
  return favorites[favorite.kind].length >= MAX_FAVORITE_COUNT
    ? 'limitReached'
    : null;
}

function replaceList(
  favorites: Favorites,
  kind: FavoriteKind,
  list: Favorite[],
): Favorites {
  return {
    ...favorites,
    [kind]: list.map((favorite, sortIndex) => ({ ...favorite, sortIndex })),
  };
}

/** Inserts at `favorite.sortIndex`, so it also undoes a removal. A rejected favorite changes nothing. */
export function insertFavorite(favorites: Favorites, favorite: Favorite) {
  if (getRejectionReason(favorites, favorite)) {
    return favorites;
  }
  const list = [...favorites[favorite.kind]];
  list.splice(favorite.sortIndex, 0, favorite);
  return replaceList(favorites, favorite.kind, list);
}

export function removeFavorite(favorites: Favorites, { kind, id }: Favorite) {
  return replaceList(
    favorites,
    kind,
    favorites[kind].filter(favorite => favorite.id !== id),
  );
}

export function moveFavorite(
  favorites: Favorites,
  kind: FavoriteKind,
  fromIndex: number,
  toIndex: number,
) {
  const list = [...favorites[kind]];
  list.splice(toIndex, 0, ...list.splice(fromIndex, 1));
  return replaceList(favorites, kind, list);
}

export function updateFavorite<Item extends Favorite>(
  favorites: Favorites,
  { kind, id }: Item,
  changes: Partial<Item>,
) {
  return replaceList(
    favorites,
    kind,
    favorites[kind].map(favorite =>
      favorite.id === id ? { ...favorite, ...changes } : favorite,
    ),
  );
}
