import { getUtcOffsetMs } from '@taktline/core';
import type { GtfsFeed } from '../feed/GtfsFeed';
import { RowError } from '../ImportReport';

function isTimeZone(name: string): boolean {
  try {
    return Number.isFinite(getUtcOffsetMs(0, name));
  } catch {
    return false;
  }
}

interface GtfsAgency {
  id: string;
  timeZone: string;
}

export async function readFirstAgency(feed: GtfsFeed): Promise<GtfsAgency> {
  let agency: GtfsAgency | undefined;
  await feed.readTable('agency.txt', ['agency_timezone'], row => {
    const name = row.getText('agency_timezone');
    if (!isTimeZone(name)) {
      throw new RowError('agency_timezone', name, 'is not an IANA time zone');
    }
    agency ??= { id: row.getText('agency_id'), timeZone: name };
    if (name !== agency.timeZone) {
      throw new RowError(
        'agency_timezone',
        name,
        `differs from ${agency.timeZone}, which applies to all agencies`,
      );
    }
  });
  if (!agency) {
    throw feed.report.createRefusal('agency.txt: no usable agency');
  }
  return agency;
}
