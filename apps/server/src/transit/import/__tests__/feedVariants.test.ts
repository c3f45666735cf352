import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { encodeSnapshot } from '../../snapshot/snapshotEncoding';
import { splitIntoChunks } from '../../snapshot/splitIntoChunks';
import { getStopName } from '../../timetable/stationRecords';
import { readCsvRecords } from '../feed/readCsvRecords';
import { describeTrips, listServiceDates } from './describeTimetable';
import {
  compileZip,
  editAllTables,
  editTable,
  prefixTableNames,
  SAMPLE_FEED,
} from './sampleFeed';

const VALUE = /"[^"]*"|[^,\n]+/g;
const [STOP_TIMES_HEADER, ...STOP_TIMES_ROWS] =
  SAMPLE_FEED.stop_times.split('\n');

test('a clean feed imports its trips, dates and summary', async () => {
  const { snapshot, summary } = await compileZip(SAMPLE_FEED);
  expect(describeTrips(snapshot.timetable)).toEqual([
    't1: A 08:00, B 08:10 08:11, C 08:20',
    't2: A 23:50, C 24:10',
  ]);
  expect(listServiceDates(snapshot.timetable)).toEqual([
    '2027-01-04',
    '2027-01-09',
    '2027-01-11',
    '2027-01-13',
  ]);
  expect(summary).toMatchObject({
    validFrom: '2027-01-04',
    validTo: '2027-01-13',
    stationCount: 3,
    tripCount: 2,
    zoneCount: 2,
    defects: [],
  });
});

test('an import reports its progress by table and phase', async () => {
  const messages = [];
  await compileZip(SAMPLE_FEED, undefined, message => messages.push(message));
  expect(messages).toEqual(
    expect.arrayContaining([
      'Reading stop_times.txt',
      'Compiling trips',
      'Computing transfers',
    ]),
  );
});

test.for([
  ['a byte order mark', editAllTables(text => `\uFEFF${text}`)],
  [
    'a byte order mark before a quoted header',
    editAllTables(text => text.replace(/^\w+/, '\uFEFF"$&"')),
  ],
  ['CRLF line ends', editAllTables(text => text.replaceAll('\n', '\r\n'))],
  ['no final line end', editAllTables(text => text.trimEnd())],
  [
    'blank lines and empty rows',
    editAllTables(text => `\n${text.replaceAll('\n', '\n \n,,\n')}`),
  ],
  ['padded values', editAllTables(text => text.replace(VALUE, ' $& '))],
  ['trailing commas', editAllTables(text => text.replaceAll('\n', ',\n'))],
  [
    'an uppercase header',
    editAllTables(text => text.replace(/.*/, header => header.toUpperCase())),
  ],
  ['decomposed accents', editAllTables(text => text.normalize('NFD'))],
  ['ISO dates', editAllTables(text => text.replace(/202701/g, '2027-01-'))],
  ['a line break in a quoted value', editTable('stops', /Aue, /g, 'Aue,\n')],
  ['H:MM:SS times', editTable('stop_times', /,08:/g, ',8:')],
  [
    'a lone arrival or departure',
    editTable('stop_times', /08:00:00(?=,08)|(?<=:00,)08:20:00/g, ''),
  ],
  ['times that wrap at midnight', editTable('stop_times', /24:10/g, '00:10')],
  [
    'unsorted stop times',
    {
      ...SAMPLE_FEED,
      stop_times: [
        STOP_TIMES_HEADER,
        ...[2, 4, 0, 3, 1].map(index => STOP_TIMES_ROWS[index]),
      ].join('\n'),
    },
  ],
  [
    'empty optional tables and unknown files',
    {
      ...SAMPLE_FEED,
      frequencies: 'trip_id,start_time,end_time,headway_secs',
      notes: Buffer.from([0xff]),
    },
  ],
  ['an enclosing directory', prefixTableNames('gtfs/')],
  [
    '__MACOSX entries',
    {
      ...prefixTableNames('gtfs/'),
      ...prefixTableNames(
        '__MACOSX/gtfs/',
        editAllTables(() => '\0'),
      ),
    },
  ],
  [
    'bytes after the end of the zip file',
    SAMPLE_FEED,
    zipBytes => Buffer.concat([zipBytes, Buffer.from('<html></html>')]),
  ],
])('a feed with %s equals the clean feed', async ([, tables, editZip]) => {
  const expected = await compileZip(SAMPLE_FEED);
  const actual = await compileZip(tables, editZip);
  expect(actual.summary).toEqual(expected.summary);
  expect(
    encodeSnapshot(actual.snapshot).equals(encodeSnapshot(expected.snapshot)),
  ).toBe(true);
});

test.each([
  ['Hotel "Post"', 'Hotel "Post"'],
  ['"Aue, Hotel "Post""', 'Aue, Hotel "Post"'],
  ['"Aue, "Post" Nord"', 'Aue, "Post" Nord'],
  ['"Post" Nord', '"Post" Nord'],
  ['"Post', '"Post'],
])(
  'the stray quotes in %s affect no other value or row',
  async (text, expectedName) => {
    const { timetable, summary } = await compileTestSnapshot(
      editTable('stops', 'Brücke', text),
    );
    expect(getStopName(timetable, 1)).toBe(expectedName);
    expect([...timetable.stops.lons]).toEqual([10, 10.01, 10.04, 10]);
    expect(summary.defects).toEqual([]);
  },
);

test.each([1, 2, 7, 100, 10_000])(
  'records and line numbers do not depend on the chunk size %i',
  async chunkBytes => {
    const text = `a,b\r\n${'"ä\r\n""x""",1\r\n\r\nß,2\r\n'.repeat(12)}`;
    const records = [];
    await readCsvRecords(
      'test.txt',
      splitIntoChunks(Buffer.from(text), chunkBytes),
      (values, lineNumber) => records.push([lineNumber, ...values]),
    );
    expect(records).toEqual([
      [1, 'a', 'b'],
      ...Array.from({ length: 12 }).flatMap((_item, index) => [
        [4 * index + 2, 'ä\n"x"', '1'],
        [4 * index + 5, 'ß', '2'],
      ]),
    ]);
  },
);
