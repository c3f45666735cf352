import type { Alert } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Favorite, Favorites } from '../store/favoritesStore';
import { getEndpointName } from './journeyEndpoint';
import { affectsServedLines } from './servedLines';

/** The rider's label, or else the station or the destination. */
export function getFavoriteName(t: TFunction, favorite: Favorite) {
  return (
    favorite.label ||
    (favorite.kind === 'stations'
      ? favorite.stopName
      : getEndpointName(t, favorite.toPlace))
  );
}

/** What `getFavoriteName` leaves out; null when it leaves out nothing. */
export function getFavoriteDetail(t: TFunction, favorite: Favorite) {
  if (favorite.kind === 'stations') {
    return favorite.label ? favorite.stopName : null;
  }
  return t(favorite.label ? 'favorites.fromTo' : 'favorites.from', {
    from: getEndpointName(t, favorite.fromPlace),
    to: getEndpointName(t, favorite.toPlace),
  });
}

export function affectsFavorites(
  alert: Alert,
  { journeys, stations }: Favorites,
) {
  return [...journeys, ...stations].some(favorite =>
    affectsServedLines(alert, favorite.servedLines),
  );
}
