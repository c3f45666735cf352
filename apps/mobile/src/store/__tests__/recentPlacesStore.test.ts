import { createStopPlace } from '../../utils/journeyEndpoint';
import { addRecentPlace } from '../recentPlacesStore';

const addPlaces = ids =>
  [...ids]
    .map(id => createStopPlace({ id, name: id, lat: 50, lon: 10 }))
    .reduce(addRecentPlace, [])
    .map(place => place.id)
    .join('');

test('a repeated place moves to the front', () => {
  expect(addPlaces('abca')).toBe('acb');
});

test('only the 10 latest places are kept', () => {
  expect(addPlaces('abcdefghijkl')).toBe('lkjihgfedc');
});
