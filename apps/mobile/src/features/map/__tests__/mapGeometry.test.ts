import { getMetersBetween } from '@taktline/core';
import { SAMPLE_JOURNEYS } from '../../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_STATION_PLAN } from '../../../../../../dev/fakes/app/samples/sampleMaps';
import { SAMPLE_STOPS } from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { THEMES } from '../../../theme/tokens';
import { createRouteOverlay } from '../overlays/createRouteOverlay';
import { createStopOverlay } from '../overlays/createStopOverlay';
import { findPathMidpoint } from '../utils/findPathMidpoint';
import { fitCamera } from '../utils/fitCamera';
import { groupPlatformMarkers } from '../utils/groupPlatformMarkers';
import { createJourneyRoute, getLegPath } from '../utils/mapRoutes';

test('a tap on several stops opens the nearest of them', () => {
  const onStopPress = jest.fn();
  const { central, marketSquare, oldTown } = SAMPLE_STOPS;
  const overlay = createStopOverlay(
    THEMES.light,
    [central, marketSquare, oldTown],
    onStopPress,
  );
  overlay.onPress(overlay.features.slice(0, 2), oldTown);
  expect(onStopPress.mock.calls).toEqual([[marketSquare]]);
});

test('a leg follows its polyline, and runs straight without one', () => {
  const [leg] = SAMPLE_JOURNEYS.onTime.legs;
  expect(getLegPath({ ...leg, polyline: '_p~iF~ps|U_ulLnnqC' })).toEqual([
    { lat: 38.5, lon: -120.2 },
    { lat: 40.7, lon: -120.95 },
  ]);
  expect(getLegPath({ ...leg, polyline: '' })).toEqual([leg.from, leg.to]);
});

test('a journey labels its endpoints and each station once, in the layer for its half of the route', () => {
  const { features } = createRouteOverlay(
    THEMES.light,
    createJourneyRoute(SAMPLE_JOURNEYS.onTime),
  );
  const labels = features
    .filter(({ properties }) => properties.kind.endsWith('label'))
    .map(({ properties }) => `${properties.kind} ${properties.name}`);
  expect(labels).toEqual([
    'west-label Mill Street 12',
    'west-label Mill Bridge',
    'west-label Central',
    'east-label Hospital Gate',
    'east-label University Hospital',
  ]);
});

test('the midpoint of a path is measured by length, not by point count', () => {
  const path = [0, 0.1, 0.2, 1].map(lat => ({ lat, lon: 0 }));
  expect(findPathMidpoint(path).lat).toBeCloseTo(0.5);
  expect(findPathMidpoint([path[0], path[0]])).toBeNull();
});

test('a camera fitted to one point shows its surroundings', () => {
  const [lon, south, , north] = fitCamera([SAMPLE_STOPS.central]).bounds;
  expect(
    getMetersBetween({ lat: south, lon }, { lat: north, lon }),
  ).toBeGreaterThan(50);
});

test('platforms at one position share a marker, and one without a code shows its lines', () => {
  const [first, second, , withoutCode] = SAMPLE_STATION_PLAN.platforms;
  const markers = groupPlatformMarkers([
    first,
    { ...second, lat: first.lat, lon: first.lon },
    withoutCode,
  ]);
  expect(markers.map(({ label }) => label)).toEqual(['1 · 2', '12']);
});
