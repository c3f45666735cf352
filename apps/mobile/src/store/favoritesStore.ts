import {
  CoordinatesSchema,
  InstantSchema,
  IntegerSchema,
} from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { JourneyEndpointSchema } from '../utils/journeyEndpoint';
import { ServedLineSchema } from '../utils/servedLines';
import { createLenientArraySchema } from './createLenientArraySchema';
import { createPersistedStore } from './createPersistedStore';

const SHARED_ENTRIES = {
  id: v.string(),
  /** Empty until the rider renames the favorite. */
  label: v.string(),
  /** Equals the index in its list. */
  sortIndex: IntegerSchema,
  /** Lets a background task match alerts without a search or a position. */
  servedLines: v.array(ServedLineSchema),
};

const FavoriteJourneySchema = v.object({
  ...SHARED_ENTRIES,
  kind: v.literal('journeys'),
  fromPlace: JourneyEndpointSchema,
  toPlace: JourneyEndpointSchema,
  createdAt: InstantSchema,
});

const FavoriteStationSchema = v.object({
  ...SHARED_ENTRIES,
  kind: v.literal('stations'),
  stopId: v.string(),
  // The name and the position find the station in a timetable with new ids.
  stopName: v.string(),
  ...CoordinatesSchema.entries,
});

function createFavoriteListSchema<Item>(itemSchema: v.GenericSchema<Item>) {
  return v.pipe(
    createLenientArraySchema(itemSchema),
    v.mapItems((item, sortIndex) => ({ ...item, sortIndex })),
  );
}

const FavoritesSchema = v.object({
  journeys: createFavoriteListSchema(FavoriteJourneySchema),
  stations: createFavoriteListSchema(FavoriteStationSchema),
});

export type FavoriteJourney = v.InferOutput<typeof FavoriteJourneySchema>;
export type FavoriteStation = v.InferOutput<typeof FavoriteStationSchema>;
export type Favorite = FavoriteJourney | FavoriteStation;
export type FavoriteKind = Favorite['kind'];
export type Favorites = v.InferOutput<typeof FavoritesSchema>;

export function createFavoritesStore(storage: KeyValueStorage) {
  return createPersistedStore({
    storage,
    key: 'favorites',
    version: 1,
    schema: FavoritesSchema,
    initialState: { journeys: [], stations: [] },
  });
}

export type FavoritesStore = ReturnType<typeof createFavoritesStore>;
