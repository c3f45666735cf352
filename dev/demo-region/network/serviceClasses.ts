export interface ServiceProfile {
  mode: 'tram' | 'suburban' | 'regional' | 'bus';
  routeType: number;
  metersPerSecond: number;
  /** Departures from the first stop, in hours of the service day; the end is exclusive. */
  serviceHours: readonly [number, number];
  headwayMinutes: number;
  /** Halves the headway during the day from Monday to Friday. */
  hasWeekdayTrips: boolean;
}

export const SERVICE_PROFILES = {
  tram: {
    mode: 'tram',
    routeType: 0,
    metersPerSecond: 5.5,
    serviceHours: [5, 24.5],
    headwayMinutes: 20,
    hasWeekdayTrips: true,
  },
  suburban: {
    mode: 'suburban',
    routeType: 109,
    metersPerSecond: 12,
    serviceHours: [4.5, 25.5],
    headwayMinutes: 30,
    hasWeekdayTrips: true,
  },
  regional: {
    mode: 'regional',
    routeType: 106,
    metersPerSecond: 17,
    serviceHours: [5, 24],
    headwayMinutes: 60,
    hasWeekdayTrips: true,
  },
  cityBus: {
    mode: 'bus',
    routeType: 3,
    metersPerSecond: 5.5,
    serviceHours: [5, 24],
    headwayMinutes: 30,
    hasWeekdayTrips: true,
  },
  ruralBus: {
    mode: 'bus',
    routeType: 3,
    metersPerSecond: 10,
    serviceHours: [6, 21],
    headwayMinutes: 120,
    hasWeekdayTrips: true,
  },
  nightBus: {
    mode: 'bus',
    routeType: 3,
    metersPerSecond: 7,
    serviceHours: [24.5, 29],
    headwayMinutes: 30,
    hasWeekdayTrips: false,
  },
} satisfies Record<string, ServiceProfile>;

export type ServiceClass = keyof typeof SERVICE_PROFILES;

export function isRailMode(mode: ServiceProfile['mode']): boolean {
  return mode === 'suburban' || mode === 'regional';
}
