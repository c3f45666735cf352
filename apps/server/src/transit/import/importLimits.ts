import { MINUTE_MS } from '@taktline/core';
import { MIB } from '../../byteUnits';

/** Applies to the GTFS zip and to the OSM extract. */
export const MAX_SOURCE_BYTES = 512 * MIB;
export const MAX_UNPACKED_BYTES = 4000 * MIB;
export const MAX_ZIP_ENTRY_COUNT = 1000;
export const MAX_LINE_BYTES = MIB;
/** Applies to each table. */
export const MAX_ROW_COUNT = 50_000_000;
export const MAX_FREQUENCY_DEPARTURE_COUNT = 5_000_000;
/** The number of services times the number of days that the feed spans. */
export const MAX_CALENDAR_BIT_COUNT = 1_000_000_000;
export const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
export const COMPILE_TIMEOUT_MS = 30 * MINUTE_MS;
