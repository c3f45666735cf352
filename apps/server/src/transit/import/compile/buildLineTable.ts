import { TRANSIT_MODES } from '@taktline/core';
import { createIdTable, createStringTable } from '../../timetable/stringTable';
import type { Lines } from '../../timetable/Timetable';
import type { GtfsLine } from '../gtfs/readLines';

export function buildLineTable(linesById: Map<string, GtfsLine>): Lines {
  const lines = [...linesById.values()];
  return {
    ids: createIdTable([...linesById.keys()]),
    names: createStringTable(lines.map(line => line.name)),
    agencyIds: createStringTable(lines.map(line => line.agencyId)),
    routeTypes: Int32Array.from(lines, line => line.routeType),
    modeIndexes: Uint8Array.from(lines, line =>
      TRANSIT_MODES.indexOf(line.mode),
    ),
    colors: createStringTable(lines.map(line => line.color)),
    textColors: createStringTable(lines.map(line => line.textColor)),
  };
}
