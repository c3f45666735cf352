import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { hashContent } from '../../hashes';
import type { Snapshot } from '../snapshot/Snapshot';
import { createStationFinder } from '../stops/createStationFinder';
import { createStopRecord } from '../stops/createStopRecord';
import { createLineFeatures } from './createLineFeatures';
import { formatMapFileUrl } from './formatMapFileUrl';

/** Change it with the files' structure, so that phones replace their copies. */
const FORMAT_VERSION = '1';

function listColumns(table: object): NodeJS.ArrayBufferView[] {
  return Object.values(table).flatMap(value =>
    ArrayBuffer.isView(value)
      ? [value as NodeJS.ArrayBufferView]
      : listColumns(value),
  );
}

/** Defers the work to the first request and keeps only the compressed result. */
function createLazyFile(createContent: () => object): () => Promise<Buffer> {
  let compressedContent: Promise<Buffer> | undefined;
  return () =>
    (compressedContent ??= promisify(gzip)(JSON.stringify(createContent())));
}

/** All lines and all stations, as files that a phone keeps for offline use. */
export function createTimetableFiles(snapshot: Snapshot) {
  const { timetable } = snapshot;
  const { lines, patterns, shapes, stations, stops } = timetable;
  const version = hashContent([
    FORMAT_VERSION,
    ...listColumns([lines, patterns, shapes, stations, stops]),
  ]);
  const linesFileName = `lines.${version}.json`;
  const stopsFileName = `stops.${version}.json`;
  const listStops = () =>
    Array.from(createStationFinder(snapshot).stationsByPriority, index =>
      createStopRecord(timetable, index),
    );
  return {
    urls: {
      linesUrl: formatMapFileUrl(linesFileName),
      stopsUrl: formatMapFileUrl(stopsFileName),
    },
    gzipReadersByName: new Map([
      [linesFileName, createLazyFile(() => createLineFeatures(timetable))],
      [stopsFileName, createLazyFile(() => ({ stops: listStops() }))],
    ]),
  };
}
