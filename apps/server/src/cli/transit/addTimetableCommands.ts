import { formatInstant } from '@taktline/core';
import type { Command } from 'commander';
import { importTimetable } from '../../transit/import/importTimetable';
import { loadImportSources } from '../../transit/import/loadImportSources';
import { rollBackTimetable } from '../../transit/import/rollBackTimetable';
import { runWithImportLock } from '../../transit/snapshot/runWithImportLock';
import {
  defineSnapshotModels,
  type SnapshotRow,
  type SnapshotStore,
} from '../../transit/snapshot/snapshotModels';
import { listSnapshotRows } from '../../transit/snapshot/snapshotRecords';
import type { CliContext } from '../CliContext';
import { loadCliRegion } from '../loadCliRegion';
import { runWithDatabase } from '../runWithDatabase';
import { printImportResult } from './printImportResult';

const FORCE_DESCRIPTION =
  'replace a valid timetable even with one that does not cover today or has under half its stations';

function formatSnapshotRow({
  id,
  status,
  summary,
  importedAt,
}: SnapshotRow): string {
  return [
    String(id).padStart(3),
    status.replace('_', ' ').padEnd('rolled back'.length),
    `${summary.validFrom} to ${summary.validTo}`,
    `imported ${formatInstant(importedAt.getTime())}`,
    `stations: ${summary.stationCount}, trips: ${summary.tripCount}`,
  ].join('  ');
}

export function addTimetableCommands(
  program: Command,
  context: CliContext,
): void {
  const { clock, printLine } = context;
  const runWithStore = (runCommand: (store: SnapshotStore) => Promise<void>) =>
    runWithDatabase(context, sequelize =>
      runCommand(defineSnapshotModels(sequelize)),
    );
  const timetableCommand = program
    .command('timetable')
    .description('import, list and roll back timetables');

  timetableCommand
    .command('import')
    .description(
      "compile the region's GTFS feed and OSM extract, and activate the result",
    )
    .argument('[file]', 'region file (default: REGION_FILE)')
    .option('--force', FORCE_DESCRIPTION)
    .action(
      async (regionFile: string | undefined, options: { force?: boolean }) => {
        const region = await loadCliRegion(context, regionFile);
        const importContext = {
          ...context,
          reportProgress: context.printProgress,
        };
        await runWithStore(async store => {
          context.printProgress('Acquiring the import lock');
          const result = await runWithImportLock(store, async lockedStore =>
            importTimetable(
              lockedStore,
              await loadImportSources(region),
              importContext,
              options,
            ),
          );
          printImportResult(context, result);
          printLine(`Timetable ${result.id} is active.`);
        });
      },
    );

  timetableCommand
    .command('list')
    .description('list the stored timetables, newest first')
    .action(() =>
      runWithStore(async store => {
        const rows = await listSnapshotRows(store);
        printLine(
          rows.map(formatSnapshotRow).join('\n') ||
            'No timetable has been imported.',
        );
      }),
    );

  timetableCommand
    .command('rollback')
    .description('activate a stored timetable')
    .argument(
      '[id]',
      'id from "timetable list" (default: the previous timetable)',
    )
    .option('--force', FORCE_DESCRIPTION)
    .action((targetId: string | undefined, { force }: { force?: boolean }) =>
      runWithStore(async store => {
        const { id } = await runWithImportLock(store, lockedStore =>
          rollBackTimetable(lockedStore, {
            targetId,
            force,
            timeMs: clock.getTimeMs(),
          }),
        );
        printLine(`Timetable ${id} is active.`);
      }),
    );
}
