import type { TransitMode } from '@taktline/core';
import type { ImportOptions } from '../ImportSources';

/** An extended route type that is not listed takes the mode of its hundred. */
const ROUTE_TYPES: [TransitMode, number[]][] = [
  ['bus', [3, 11, 200, 700, 800, 1500]],
  ['tram', [0, 5, 900]],
  ['suburban', [109, 300]],
  ['regional', [2, 100]],
  ['metro', [1, 12, 400, 500, 600]],
  ['ferry', [4, 1000, 1200]],
  ['cable', [6, 7, 1300, 1400]],
];

function findMode(routeType: number): TransitMode | undefined {
  return ROUTE_TYPES.find(([, routeTypes]) =>
    routeTypes.includes(routeType),
  )?.[0];
}

export function resolveMode(
  routeType: number,
  lineName: string,
  modeOverrides: ImportOptions['modeOverrides'],
): TransitMode | undefined {
  const override = modeOverrides.find(
    rule =>
      (rule.routeType ?? routeType) === routeType &&
      new RegExp(rule.linePattern ?? '').test(lineName),
  );
  const baseType = routeType < 100 ? routeType : routeType - (routeType % 100);
  return override?.mode ?? findMode(routeType) ?? findMode(baseType);
}
