import { addDays } from '@taktline/core';
import Papa from 'papaparse';
import type { Replica } from '../geography/replicas';
import { createPatterns } from '../network/patterns';
import {
  DEMO_TIME_ZONE,
  DEMO_WEBSITE_URL,
  REGION_DETAILS,
} from '../regionDetails';
import { createLinkPatterns } from './createLinkPatterns';
import { AGENCY_ID, createPatternTables } from './createPatternTables';
import { createStopRows } from './createStopRows';
import { encodeZip } from './encodeZip';
import { DAY_COLUMNS, mergeTables, type GtfsRow } from './GtfsTables';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 90;
const WEEKDAYS = DAY_COLUMNS.slice(0, 5);

const AGENCY_ROW = {
  agency_id: AGENCY_ID,
  agency_name: REGION_DETAILS.operator.name,
  agency_url: DEMO_WEBSITE_URL,
  agency_timezone: DEMO_TIME_ZONE,
  agency_lang: 'en',
};

function createCalendarRow(
  serviceId: string,
  days: string[],
  date: string,
): GtfsRow {
  return {
    service_id: serviceId,
    ...Object.fromEntries(
      DAY_COLUMNS.map(day => [day, Number(days.includes(day))]),
    ),
    start_date: addDays(date, -PAST_DAY_COUNT).replaceAll('-', ''),
    end_date: addDays(date, FUTURE_DAY_COUNT).replaceAll('-', ''),
  };
}

/** `date` (`YYYY-MM-DD`) anchors the calendar. Equal arguments give equal bytes. */
export function createGtfsZip(
  date: string,
  replicas: Replica[],
): Promise<Buffer> {
  const { patterns, platforms } = createPatterns();
  const tables = mergeTables([
    {
      agency: [AGENCY_ROW],
      calendar: [
        createCalendarRow('daily', DAY_COLUMNS, date),
        createCalendarRow('weekday', WEEKDAYS, date),
      ],
    },
    ...replicas.flatMap(replica => [
      { stops: createStopRows(platforms, replica) },
      ...patterns.map(pattern => createPatternTables(pattern, replica)),
    ]),
    ...createLinkPatterns(patterns, replicas).map(pattern =>
      createPatternTables(pattern, replicas[0]),
    ),
  ]);
  return encodeZip(
    Object.entries(tables).map(([name, rows]) => [
      `${name}.txt`,
      Buffer.from(`${Papa.unparse(rows)}\r\n`),
    ]),
  );
}
