import {
  SAMPLE_POI,
  SAMPLE_STOPS,
} from '../../../../../../../dev/fakes/app/samples/samplePlaces';
import { resolveLinkPlace } from '../resolveLinkPlace';

const transitApi = {
  getStop: async id => ({ ...SAMPLE_STOPS.central, id }),
  findPlaces: async ({ q }) => (q === 'hospital' ? [SAMPLE_POI] : []),
};

test.each([
  ['stop:de:08221:1160', { type: 'stop', id: 'de:08221:1160' }],
  ['geo:-33.5, 10', { type: 'address', lat: -33.5, lon: 10 }],
  [' hospital ', SAMPLE_POI],
])('%j resolves to a place', async (parameter, expected) => {
  expect(await resolveLinkPlace(transitApi, parameter)).toMatchObject(expected);
});

test.each([
  'geo:91,10',
  'geo:50,181',
  'geo:,',
  'geo:50,5,10,2',
  'x',
  'Atlantis',
])('%j matches no place', async parameter => {
  await expect(resolveLinkPlace(transitApi, parameter)).rejects.toMatchObject({
    code: 'place_not_found',
  });
});
