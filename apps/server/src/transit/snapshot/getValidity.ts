import type { Region } from '@taktline/core';
import { formatServiceDate } from '../timetable/serviceDays';
import type { Timetable } from '../timetable/Timetable';

/** Returns the first and the last date on which a trip runs. */
export function getValidity({ calendar }: Timetable): Region['timetable'] {
  return {
    validFrom: formatServiceDate(calendar.firstServiceDay),
    validTo: formatServiceDate(
      calendar.firstServiceDay + calendar.dayCount - 1,
    ),
  };
}
