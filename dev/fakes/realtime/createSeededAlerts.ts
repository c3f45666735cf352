import type { FeedEntity } from '../../../apps/server/src/transit/realtime/feedTypes';
import {
  getLocalDay,
  getServiceDayOrigin,
  HOUR_SECONDS,
} from '../../../apps/server/src/transit/timetable/serviceDays';

function translateText(english: string, german: string) {
  return {
    translation: [
      { language: 'en', text: english },
      { language: 'de', text: german },
    ],
  };
}

/** The periods follow the clock, so one alert is always current and one always starts tomorrow. */
export function createSeededAlerts(
  time: number,
  timeZone: string,
): FeedEntity[] {
  const getTime = (dayOffset: number, hours: number) =>
    getServiceDayOrigin(getLocalDay(time, timeZone) + dayOffset, timeZone) +
    hours * HOUR_SECONDS;
  return [
    {
      id: 'demo-current',
      alert: {
        activePeriod: [{ start: getTime(-1, 5), end: getTime(5, 18) }],
        informedEntity: [
          { routeId: '31' },
          { routeId: '31', stopId: 'hospital-gate' },
        ],
        headerText: translateText(
          'Roadworks at Hospital Gate',
          'Straßenbauarbeiten am Hospital Gate',
        ),
        descriptionText: translateText(
          'Buses stop about 80 m further along the road while a water main is replaced. Please allow up to 5 minutes more for your journey.',
          'Wegen Arbeiten an einer Wasserleitung halten die Busse etwa 80 m weiter. Bitte planen Sie bis zu 5 Minuten mehr Fahrzeit ein.',
        ),
      },
    },
    {
      id: 'demo-upcoming',
      alert: {
        activePeriod: [{ start: getTime(1, 9), end: getTime(3, 16) }],
        informedEntity: ['S1', 'RE5'].map(routeId => ({
          routeId,
          stopId: 'mill-bridge',
        })),
        headerText: translateText(
          'Platform works at Mill Bridge',
          'Bahnsteigarbeiten in Mill Bridge',
        ),
        descriptionText: translateText(
          'The rail platforms are being resurfaced. Trains run as planned, but only the doors of the first two carriages will open.',
          'Die Bahnsteige erhalten einen neuen Belag. Die Züge fahren nach Plan, es öffnen aber nur die Türen der ersten beiden Wagen.',
        ),
      },
    },
  ];
}
