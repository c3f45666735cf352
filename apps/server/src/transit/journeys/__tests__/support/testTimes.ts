import { addDays, getLocalTime, resolveLocalTime } from '@taktline/core';

const TIME_ZONE = 'Europe/Berlin';
export const TEST_DATE = '2027-01-13';

/** Converts `HH:MM`, or `HH:MM+1` and `HH:MM-1` for adjacent dates, to epoch seconds. */
export function parseLocalTime(text, date = TEST_DATE) {
  const localTime = {
    date: addDays(date, Number(text.slice(5))),
    hours: Number(text.slice(0, 2)),
    minutes: Number(text.slice(3, 5)),
  };
  return resolveLocalTime(localTime, TIME_ZONE) / 1000;
}

export function formatMinutes(minutes) {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

export function formatLocalTime(instant) {
  const { hours, minutes } = getLocalTime(Date.parse(instant), TIME_ZONE);
  return formatMinutes(hours * 60 + minutes);
}

export function getDepartureTime(journey) {
  return Date.parse(journey.departRealtime ?? journey.departPlanned) / 1000;
}

export function getArrivalTime(journey) {
  return Date.parse(journey.arriveRealtime ?? journey.arrivePlanned) / 1000;
}
