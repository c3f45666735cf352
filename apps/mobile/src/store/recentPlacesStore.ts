import { PlaceSchema, type Place } from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { isSameEndpoint } from '../utils/journeyEndpoint';
import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_PLACE_COUNT = 10;

export function createRecentPlacesStore(storage: KeyValueStorage) {
  return createPersistedStore({
    storage,
    key: 'recent-places',
    version: 1,
    schema: v.object({ places: v.array(PlaceSchema) }),
    initialState: { places: [] },
  });
}

/** Moves `place` to the front. */
export function addRecentPlace(places: Place[], place: Place): Place[] {
  const otherPlaces = places.filter(other => !isSameEndpoint(other, place));
  return [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
}
