import type {
  Line,
  NetworkMap,
  StationPlan,
  StationPlatform,
} from '@taktline/core';
import { SAMPLE_LINES } from './sampleLines';

export const SAMPLE_BASE_MAP = {
  tilesUri: null,
  linesUri: null,
  hasFailed: false,
};

export const SAMPLE_NETWORK_MAPS: NetworkMap[] = [
  { id: 'day', name: 'Day network', url: '/maps/network-day.2.pdf' },
  { id: 'night', name: 'Night network', url: '/maps/network-night.2.pdf' },
];

const DIAGRAM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" fill="none" stroke-width="12">
  <path d="M80 300H720" stroke="#C2410C"/><path d="M200 500L600 100" stroke="#047857"/>
  <circle cx="400" cy="300" r="22" fill="white" stroke="black" stroke-width="6"/></svg>`;

export const SAMPLE_MAP_IMAGE = {
  fileName: 'network-day.1.png',
  uri: `data:image/svg+xml,${encodeURIComponent(DIAGRAM_SVG)}`,
};

function createPlatform(
  platform: string,
  lat: number,
  lon: number,
  line: Line,
  destination: string,
): StationPlatform {
  return {
    stopId: `central-${platform}`,
    platform,
    lat,
    lon,
    stepFree: true,
    lines: [{ ...line, destinations: [destination] }],
  };
}

export const SAMPLE_STATION_PLAN: StationPlan = {
  stopId: 'central',
  name: 'Central',
  lat: 50.5,
  lon: 10,
  fileUrl: null,
  platforms: [
    createPlatform('1', 50.5003, 10.0001, SAMPLE_LINES.tram4, 'North Park'),
    {
      ...createPlatform(
        '2',
        50.4997,
        9.9999,
        SAMPLE_LINES.suburban1,
        'Lakeside',
      ),
      stepFree: false,
    },
    createPlatform('B', 50.5, 10.0008, SAMPLE_LINES.bus31, 'Lakeside'),
    {
      ...createPlatform('C', 50.5, 9.9992, SAMPLE_LINES.bus12, 'Airport'),
      platform: null,
      stepFree: null,
    },
  ],
  entrances: [
    {
      stopId: 'central-north',
      name: 'North entrance',
      lat: 50.5005,
      lon: 9.9995,
      stepFree: true,
    },
  ],
};
