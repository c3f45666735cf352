import type { Place, Stop, TransitMode } from '@taktline/core';

function createStop(
  id: string,
  name: string,
  lat: number,
  lon: number,
  modes: TransitMode[],
): Stop & Place {
  return {
    id,
    type: 'stop',
    name,
    lat,
    lon,
    modes,
    locality: 'Alderton',
    stationPlanUrl: null,
  };
}

/** Each is both a `Stop` and a `Place`. */
export const SAMPLE_STOPS = {
  millBridge: createStop('mill-bridge', 'Mill Bridge', 50.491, 9.988, [
    'bus',
    'tram',
    'suburban',
    'regional',
  ]),
  oldTown: createStop('old-town', 'Old Town', 50.494, 9.984, ['tram']),
  marketSquare: createStop('market-square', 'Market Square', 50.496, 9.994, [
    'tram',
  ]),
  central: createStop('central', 'Central', 50.5, 10, [
    'bus',
    'tram',
    'suburban',
    'regional',
  ]),
  hospitalGate: createStop('hospital-gate', 'Hospital Gate', 50.512, 10.024, [
    'bus',
  ]),
};

export const SAMPLE_ADDRESS: Place = {
  id: 'address-1',
  type: 'address',
  name: 'Mill Street 12',
  lat: 50.489,
  lon: 9.986,
  locality: 'Alderton',
  modes: [],
};

export const SAMPLE_POI: Place = {
  id: 'poi-1',
  type: 'poi',
  name: 'University Hospital',
  lat: 50.513,
  lon: 10.025,
  locality: 'Alderton',
  modes: [],
};
