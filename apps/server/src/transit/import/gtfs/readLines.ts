import type { TransitMode } from '@taktline/core';
import type { GtfsFeed } from '../feed/GtfsFeed';
import { RowError } from '../ImportReport';
import type { ImportOptions } from '../ImportSources';
import { resolveMode } from './resolveMode';

export interface GtfsLine {
  index: number;
  name: string;
  agencyId: string;
  routeType: number;
  mode: TransitMode;
  color: string;
  textColor: string;
}

function parseColor(text: string): string {
  const digits = /^#?([\da-f]{6})$/i.exec(text)?.[1];
  return digits ? `#${digits.toUpperCase()}` : '';
}

export async function readLines(
  feed: GtfsFeed,
  modeOverrides: ImportOptions['modeOverrides'],
  defaultAgencyId: string,
): Promise<Map<string, GtfsLine>> {
  const lines = new Map<string, GtfsLine>();
  await feed.readTable('routes.txt', ['route_id', 'route_type'], row => {
    const id = row.getUniqueId('route_id', lines);
    const name =
      row.getName('route_short_name') || row.getName('route_long_name') || id;
    const routeType = row.getInteger('route_type');
    const mode = resolveMode(routeType, name, modeOverrides);
    if (!mode) {
      throw new RowError(
        'route_type',
        String(routeType),
        'has no mode; assign one in modeOverrides',
      );
    }
    lines.set(id, {
      index: lines.size,
      name,
      agencyId: row.getText('agency_id') || defaultAgencyId,
      routeType,
      mode,
      color: parseColor(row.getText('route_color')),
      textColor: parseColor(row.getText('route_text_color')),
    });
  });
  return lines;
}
