import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { createTestOsmPbf } from '../../../../../../dev/testing/createTestOsmPbf';
import { OperatorError } from '../../../OperatorError';
import { MAX_LINE_BYTES, MAX_UNPACKED_BYTES } from '../importLimits';
import { formatImportSummary } from '../ImportSummary';
import { describeTrips } from './describeTimetable';
import {
  compileZip,
  editAllTables,
  editTable,
  prefixTableNames,
  SAMPLE_FEED,
} from './sampleFeed';

async function expectRefusal(compilation, expectedMessage) {
  await expect(compilation).rejects.toThrow(OperatorError);
  await expect(compilation).rejects.toThrow(expectedMessage);
}

function overwriteDirectoryField(fieldOffset, value) {
  return zipBytes => {
    zipBytes.writeUInt32LE(value, zipBytes.indexOf('PK\x01\x02') + fieldOffset);
    return zipBytes;
  };
}

test.each([
  [
    'stop_times.txt line 3: stop_id "X9" is not in stops.txt',
    'stop_times',
    ',B,',
    ',X9,',
  ],
  [
    'stop_times.txt line 3: arrival_time "8h10" is not a time in the form HH:MM:SS',
    'stop_times',
    '08:10:00',
    '8h10',
  ],
  [
    'stop_times.txt line 3: trip_id "t1" has a time that precedes the previous one',
    'stop_times',
    '08:10:00',
    '07:59:00',
  ],
  [
    'stop_times.txt line 3: trip_id "t1" has a time that precedes the previous one',
    'stop_times',
    '08:11:00',
    '08:09:00',
  ],
  [
    'stop_times.txt line 4: trip_id "t1" repeats a stop_sequence',
    'stop_times',
    'B,9',
    'B,10',
  ],
  [
    'stop_times.txt line 4: trip_id "t1" has no time at its first or last stop',
    'stop_times',
    /08:20:00/g,
    '',
  ],
  [
    'stop_times.txt line 3: the value "x" is beyond the last column',
    'stop_times',
    'B,9',
    'B,9,x',
  ],
  [
    'trips.txt line 2: trip_id "t1" has fewer than two stop times',
    'stop_times',
    /t1,08:[12].*/g,
    '',
  ],
  [
    'trips.txt line 2: route_id "x" is not in routes.txt',
    'trips',
    'r,s,t1',
    'x,s,t1',
  ],
  [
    'trips.txt line 2: service_id "x" is not in calendar.txt or calendar_dates.txt',
    'trips',
    'r,s,t1',
    'r,x,t1',
  ],
])(
  'a defective trip is skipped and counted once: %s',
  async (message, ...edit) => {
    const { timetable, summary } = await compileTestSnapshot(
      editTable(...edit),
    );
    expect(describeTrips(timetable)).toEqual(['t2: A 23:50, C 24:10']);
    expect(summary).toMatchObject({
      skippedTripCount: 1,
      defects: [{ rowCount: 1, message }],
    });
  },
);

test('the summary groups defective rows by cause', async () => {
  const { summary } = await compileTestSnapshot(
    editTable('stop_times', /$/, 'x,,,A,1\ny,,,B,2\n'),
  );
  expect(formatImportSummary(summary)).toContain(
    'Skipped trips: 0, defective rows: 2\n  stop_times.txt line 7: trip_id "x" is not in trips.txt (2 rows in total)',
  );
});

test('an empty file is reported', async () => {
  const { summary } = await compileTestSnapshot({
    ...SAMPLE_FEED,
    calendar: '',
  });
  expect(summary.defects[0].message).toBe(
    'calendar.txt line 1: the header "" is missing',
  );
});

test('a stop with an invalid position keeps its trips', async () => {
  const { timetable, summary } = await compileTestSnapshot(
    editTable('stops', '50.0,10.01', '500,10.01'),
  );
  expect(timetable.stops.lats[1]).toBeNaN();
  expect(summary).toMatchObject({
    tripCount: 2,
    defects: [
      {
        message:
          'stops.txt line 3: stop_lat "500" is not a decimal number from -90 to 90',
      },
    ],
  });
});

test.for([
  [
    'stops.txt: the feed lacks this required table',
    { ...SAMPLE_FEED, stops: undefined },
  ],
  [
    'calendar.txt or calendar_dates.txt: the feed lacks',
    { ...SAMPLE_FEED, calendar: undefined, calendar_dates: undefined },
  ],
  [
    'stop_times.txt line 1: the header lacks the column stop_id',
    editTable('stop_times', 'stop_id', 'stop'),
  ],
  [
    'stops.txt line 1: the header repeats the column stop_lat',
    editTable('stops', 'zone_id', 'stop_lat'),
  ],
  [
    'columns must be separated by commas',
    editAllTables(text => text.replaceAll(',', ';')),
  ],
  [
    'stops.txt line 2: invalid UTF-8',
    editAllTables(text => Buffer.from(text, 'latin1')),
  ],
  [
    'agency.txt line 2: agency_timezone "Berlin" is not an IANA time zone',
    editTable('agency', 'Europe/', ''),
  ],
  [
    'no usable trip\n  routes.txt line 2: route_type "1100" has no mode',
    editTable('routes', ',0,', ',1100,'),
  ],
  [
    'calendar.txt line 2: end_date "20270230" is not a date',
    { ...editTable('calendar', '0113', '0230'), calendar_dates: undefined },
  ],
  [
    'stops.txt: no stop with trips has coordinates',
    editTable('stops', /50\.0/g, ''),
  ],
  [
    'stops.txt line 3: the row exceeds the limit',
    editTable('stops', 'Brücke', 'x'.repeat(2 * MAX_LINE_BYTES)),
  ],
  [
    'the zip file holds several feeds (a, b)',
    { ...prefixTableNames('a/'), ...prefixTableNames('b/') },
  ],
  [
    'gtfsSource: not a readable zip file',
    SAMPLE_FEED,
    zipBytes => zipBytes.subarray(0, 500),
  ],
  [
    'exceeds the limit of 4000 MiB',
    SAMPLE_FEED,
    overwriteDirectoryField(24, MAX_UNPACKED_BYTES),
  ],
  [
    'agency.txt: cannot be unpacked (larger than its declared size)',
    SAMPLE_FEED,
    overwriteDirectoryField(24, 10),
  ],
  [
    'agency.txt: cannot be unpacked (checksum mismatch)',
    SAMPLE_FEED,
    overwriteDirectoryField(16, 0),
  ],
])('a defective feed is refused: %s', async ([message, tables, editZip]) => {
  await expectRefusal(compileZip(tables, editZip), message);
});

test.each([
  ['not a readable OSM PBF file', Buffer.from('<?xml version="1.0"?><osm/>')],
  ['not a readable OSM PBF file', Buffer.alloc(0)],
  [
    'not a readable OSM PBF file',
    createTestOsmPbf({ '0,0 9,9': { highway: 'path' } }).fill(0, 70, 90),
  ],
  [
    'the extract has no walkable way',
    createTestOsmPbf({ '0,0 9,9': { highway: 'motorway' } }),
  ],
])('a defective OSM extract is refused: %s', async (message, osmPbf) => {
  await expectRefusal(
    compileTestSnapshot(SAMPLE_FEED, { osmPbf }),
    `osmPath: ${message}`,
  );
});
