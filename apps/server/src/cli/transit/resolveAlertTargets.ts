import type { Sequelize } from 'sequelize';
import { OperatorError } from '../../OperatorError';
import { readActiveSnapshot } from '../../transit/snapshot/readActiveSnapshot';
import { NO_INDEX } from '../../transit/timetable/noIndex';
import {
  countStrings,
  findIdIndex,
  getString,
  type IdTable,
  type StringTable,
} from '../../transit/timetable/stringTable';

interface TargetTable {
  option: string;
  ids: IdTable;
  names: StringTable;
  getIdIndex(nameIndex: number): number;
}

function resolveTarget(
  { option, ids, names, getIdIndex }: TargetTable,
  idOrName: string,
): string {
  if (findIdIndex(ids, idOrName) !== NO_INDEX) {
    return idOrName;
  }
  const matchingIds = Array.from(
    { length: countStrings(names) },
    (_, nameIndex) => nameIndex,
  )
    .filter(
      nameIndex =>
        getString(names, nameIndex).toLowerCase() === idOrName.toLowerCase(),
    )
    .map(nameIndex => getString(ids, getIdIndex(nameIndex)));
  if (matchingIds.length !== 1) {
    throw new OperatorError(
      matchingIds.length === 0
        ? `${option} "${idOrName}" is neither an id nor a name in the active timetable`
        : `${option} "${idOrName}" is ambiguous; use the ids ${matchingIds.join(', ')}`,
    );
  }
  return matchingIds[0];
}

/** Converts the values of `--line` and `--stop`, which are ids or names, to GTFS ids. */
export async function resolveAlertTargets(
  sequelize: Sequelize,
  lineValues: string[],
  stopValues: string[],
) {
  const snapshot = await readActiveSnapshot(sequelize);
  if (!snapshot) {
    throw new OperatorError('No timetable is active; run "timetable import"');
  }
  const { lines, stations, stops } = snapshot.timetable;
  const lineTable: TargetTable = {
    option: '--line',
    ids: lines.ids,
    names: lines.names,
    getIdIndex: index => index,
  };
  const stopTable: TargetTable = {
    option: '--stop',
    ids: stops.ids,
    names: stations.names,
    getIdIndex: index => stations.stopIndexes[index],
  };
  return {
    lineIds: lineValues.map(value => resolveTarget(lineTable, value)),
    stopIds: stopValues.map(value => resolveTarget(stopTable, value)),
  };
}
