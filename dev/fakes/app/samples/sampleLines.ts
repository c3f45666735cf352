import type { Line, TransitMode } from '@taktline/core';

function createLine(line: string, mode: TransitMode): Line {
  return { lineId: line, line, mode, lineColor: null, lineTextColor: null };
}

export const SAMPLE_LINES = {
  tram2: createLine('T2', 'tram'),
  tram4: createLine('T4', 'tram'),
  bus12: createLine('12', 'bus'),
  bus31: createLine('31', 'bus'),
  suburban1: createLine('S1', 'suburban'),
  regional5: createLine('RE5', 'regional'),
};
