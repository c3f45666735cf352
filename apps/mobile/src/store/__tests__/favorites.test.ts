import { createMemoryStorage } from '../../../../../dev/fakes/app/createMemoryStorage';
import {
  createSampleFavoriteJourney,
  createSampleFavoriteStation,
} from '../../../../../dev/fakes/app/samples/sampleFavorites';
import {
  SAMPLE_POI,
  SAMPLE_STOPS,
} from '../../../../../dev/fakes/app/samples/samplePlaces';
import { CURRENT_LOCATION } from '../../utils/journeyEndpoint';
import {
  getRejectionReason,
  insertFavorite,
  moveFavorite,
  removeFavorite,
} from '../favoriteActions';
import { createFavoritesStore } from '../favoritesStore';

const createStation = index =>
  createSampleFavoriteStation(
    { ...SAMPLE_STOPS.central, id: `s${index}` },
    index,
  );
const createFavorites = stationCount => ({
  journeys: [createSampleFavoriteJourney(CURRENT_LOCATION, SAMPLE_POI)],
  stations: Array.from({ length: stationCount }, (_item, index) =>
    createStation(index),
  ),
});
const formatOrder = ({ stations }) =>
  stations.map(({ id, sortIndex }) => `${sortIndex}:${id}`).join(' ');

test('a duplicate pair is rejected, and its reverse is not a duplicate', () => {
  const favorites = createFavorites(0);
  expect(
    getRejectionReason(
      favorites,
      createSampleFavoriteJourney(CURRENT_LOCATION, SAMPLE_POI, 1),
    ),
  ).toBe('duplicate');
  expect(
    getRejectionReason(
      favorites,
      createSampleFavoriteJourney(SAMPLE_POI, CURRENT_LOCATION, 1),
    ),
  ).toBeNull();
});

test('the limit of 50 applies to each kind separately', () => {
  const favorites = insertFavorite(createFavorites(49), createStation(49));
  expect(getRejectionReason(favorites, createStation(50))).toBe('limitReached');
  expect(insertFavorite(favorites, createStation(50)).stations).toHaveLength(
    50,
  );
  expect(
    getRejectionReason(
      favorites,
      createSampleFavoriteJourney(SAMPLE_POI, CURRENT_LOCATION, 1),
    ),
  ).toBeNull();
});

test('undoing a removal restores the position', () => {
  const favorites = createFavorites(3);
  const remaining = removeFavorite(favorites, favorites.stations[1]);
  expect(formatOrder(remaining)).toBe('0:s0 1:s2');
  expect(insertFavorite(remaining, favorites.stations[1])).toEqual(favorites);
});

test('moving renumbers the list in both directions', () => {
  expect(formatOrder(moveFavorite(createFavorites(3), 'stations', 0, 2))).toBe(
    '0:s1 1:s2 2:s0',
  );
  expect(formatOrder(moveFavorite(createFavorites(3), 'stations', 2, 1))).toBe(
    '0:s0 1:s2 2:s1',
  );
});

test('one corrupt stored favorite leaves the others', async () => {
  const state = createFavorites(3);
  state.stations[0].lat = 'north';
  const store = createFavoritesStore(
    createMemoryStorage({ favorites: JSON.stringify({ state, version: 1 }) }),
  );
  await store.hydrate();
  expect(formatOrder(store.getState())).toBe('0:s1 1:s2');
  expect(store.getState().journeys).toEqual(state.journeys);
});
