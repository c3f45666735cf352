import type { Stop } from '@taktline/core';
import { findFavoriteStation, updateFavorite } from '../store/favoriteActions';
import type { FavoritesStore, FavoriteStation } from '../store/favoritesStore';
import { getErrorCode } from './ApiError';
import type { TransitApi } from './createTransitApi';

const MAX_SAME_NAME_DISTANCE_METERS = 500;
const MAX_RENAMED_DISTANCE_METERS = 50;

export interface StopRecoveryServices {
  api: { transit: TransitApi };
  stores: { favorites: FavoritesStore };
}

function findSameStation(favorite: FavoriteStation, nearestStops: Stop[]) {
  const isWithin = ({ distanceMeters = Infinity }: Stop, maxMeters: number) =>
    distanceMeters <= maxMeters;
  return (
    nearestStops.find(
      stop =>
        stop.name === favorite.stopName &&
        isWithin(stop, MAX_SAME_NAME_DISTANCE_METERS),
    ) ?? nearestStops.find(stop => isWithin(stop, MAX_RENAMED_DISTANCE_METERS))
  );
}

/** When a new timetable no longer has a favorite's `stopId`, gives the favorite the station's new id and repeats the request. */
export async function requestWithStopRecovery<Result>(
  { api, stores }: StopRecoveryServices,
  stopId: string,
  sendRequest: (stopId: string) => Promise<Result>,
) {
  const favorite = findFavoriteStation(stores.favorites.getState(), stopId);
  try {
    return await sendRequest(stopId);
  } catch (error) {
    const stop =
      favorite &&
      getErrorCode(error) === 'stop_not_found' &&
      findSameStation(favorite, await api.transit.findNearestStops(favorite));
    if (!stop) {
      throw error;
    }
    void stores.favorites.updateState(state =>
      updateFavorite(state, favorite, { stopId: stop.id, stopName: stop.name }),
    );
    return sendRequest(stop.id);
  }
}
