import type { Region } from '@taktline/core';

export const SAMPLE_REGION: Region = {
  name: 'Alder Valley',
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  bounds: [9.7, 50.3, 10.3, 50.7],
  center: { lat: 50.5, lon: 10 },
  modes: ['bus', 'tram', 'suburban', 'regional'],
  networkMaps: [],
  linesUrl: '/maps/lines.1.json',
  stopsUrl: '/maps/stops.1.json',
  timetable: { validFrom: '2027-01-01', validTo: '2027-12-31' },
  operator: {
    name: 'Alder Valley Transport',
    email: 'service@alder-valley.example',
    termsUrl: 'https://alder-valley.example/terms',
    privacyUrl: 'https://alder-valley.example/privacy',
  },
  attributions: ['Timetable: Alder Valley Transport'],
};
