import { getOrCreate } from '../../grouping';
import { parseServiceDate } from '../../timetable/serviceDays';
import type { GtfsFeed } from '../feed/GtfsFeed';
import type { GtfsRow } from '../feed/GtfsRow';
import { RowError } from '../ImportReport';

/** Indexed by the service day modulo 7: 1970-01-01 was a Thursday. */
const WEEKDAYS = [
  'thursday',
  'friday',
  'saturday',
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
];
/** Open-ended ranges such as 99991231 are cut to the range of the time zone data. */
const MIN_SERVICE_DAY = parseServiceDate('2000-01-01');
const MAX_SERVICE_DAY = parseServiceDate('2049-12-31');

export class GtfsService {
  readonly periods: {
    firstDay: number;
    lastDay: number;
    weekdays: number[];
  }[] = [];
  readonly isAddedByDay = new Map<number, boolean>();

  /** Yields the service days in no particular order, possibly more than once. */
  *iterateDays(): Generator<number> {
    for (const [day, isAdded] of this.isAddedByDay) {
      if (isAdded && day >= MIN_SERVICE_DAY && day <= MAX_SERVICE_DAY) {
        yield day;
      }
    }
    for (const { firstDay, lastDay, weekdays } of this.periods) {
      for (let day = firstDay; day <= lastDay; day++) {
        if (weekdays[day % 7] && !this.isAddedByDay.has(day)) {
          yield day;
        }
      }
    }
  }
}

export async function readServices(
  feed: GtfsFeed,
): Promise<Map<string, GtfsService>> {
  const services = new Map<string, GtfsService>();
  const getService = (row: GtfsRow) =>
    getOrCreate(services, row.getText('service_id'), () => new GtfsService());

  await feed.readTable(
    'calendar.txt',
    ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
    row => {
      const period = {
        firstDay: Math.max(row.getServiceDay('start_date'), MIN_SERVICE_DAY),
        lastDay: Math.min(row.getServiceDay('end_date'), MAX_SERVICE_DAY),
        weekdays: WEEKDAYS.map(column => row.getInteger(column, 0, 1)),
      };
      const { periods } = getService(row);
      if (period.weekdays.includes(1)) {
        periods.push(period);
      }
    },
  );
  await feed.readTable(
    'calendar_dates.txt',
    ['service_id', 'date', 'exception_type'],
    row => {
      const exceptionType = row.findInteger('exception_type', 2);
      if (!exceptionType) {
        throw new RowError(
          'exception_type',
          row.getText('exception_type'),
          'is neither 1 nor 2',
        );
      }
      getService(row).isAddedByDay.set(
        row.getServiceDay('date'),
        exceptionType === 1,
      );
    },
  );
  return services;
}
