import { access } from 'node:fs/promises';
import type { Command } from 'commander';
import { OperatorError } from '../../OperatorError';
import {
  isUrlSource,
  type RegionConfig,
} from '../../region/regionConfigSchema';
import { loadImportSources } from '../../transit/import/loadImportSources';
import { runCompilerProcess } from '../../transit/import/runCompilerProcess';
import { inspectMapFile } from '../../transit/maps/inspectMapFile';
import { decodeSnapshot } from '../../transit/snapshot/snapshotEncoding';
import { NO_INDEX } from '../../transit/timetable/noIndex';
import { findStationIndex } from '../../transit/timetable/stationRecords';
import type { CliContext } from '../CliContext';
import { loadCliRegion } from '../loadCliRegion';
import { printImportResult } from './printImportResult';

const RUNTIME_FILE_KEYS = [
  'tilesPath',
  'tripUpdatesSource',
  'alertsSource',
  'vehiclePositionsSource',
] as const;

/** Checks the files that the server reads at run time and the import does not. */
async function findFileProblems(region: RegionConfig): Promise<string[]> {
  const problems: string[] = [];
  const collectProblem = (key: string) => (error: Error) =>
    problems.push(`${key}: ${error.message}`);
  for (const key of RUNTIME_FILE_KEYS) {
    const source = region[key];
    if (source && !isUrlSource(source)) {
      await access(source).catch(collectProblem(key));
    }
  }
  for (const key of ['networkMaps', 'stationPlans'] as const) {
    for (const { path } of region[key]) {
      await inspectMapFile(path).catch(collectProblem(key));
    }
  }
  return problems;
}

export function addRegionCommands(program: Command, context: CliContext): void {
  program
    .command('region')
    .description('check a region file')
    .command('validate')
    .description('check a region file and compile its feed, without a database')
    .argument('[file]', 'region file (default: REGION_FILE)')
    .action(async (regionFile: string | undefined) => {
      const region = await loadCliRegion(context, regionFile);
      const compiled = await runCompilerProcess(
        await loadImportSources(region),
        {
          ...context,
          reportProgress: context.printProgress,
        },
      );
      printImportResult(context, compiled);
      const { timetable } = decodeSnapshot(
        new Uint8Array(compiled.bytes).buffer,
      );
      const problems = region.stationPlans
        .filter(
          ({ stopId }) => findStationIndex(timetable, stopId) === NO_INDEX,
        )
        .map(
          ({ stopId }) =>
            `stationPlans: stopId "${stopId}" is not in stops.txt`,
        )
        .concat(await findFileProblems(region));
      if (problems.length > 0) {
        throw new OperatorError(problems.join('\n'));
      }
      context.printLine('The region is valid.');
    });
}
