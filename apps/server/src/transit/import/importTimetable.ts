import { createHash } from 'node:crypto';
import type { Clock } from '../../clock';
import { OperatorError } from '../../OperatorError';
import type { LockedSnapshotStore } from '../snapshot/snapshotModels';
import {
  addActiveSnapshot,
  findActiveSnapshotRow,
} from '../snapshot/snapshotRecords';
import type { ImportSources } from './ImportSources';
import { formatImportSummary } from './ImportSummary';
import { findReplacementProblem } from './replacementRules';
import { runCompilerProcess, type CompilerContext } from './runCompilerProcess';

export interface ImportContext extends CompilerContext {
  clock: Clock;
}

interface ImportTimetableOptions {
  /** Skips the checks against the active timetable. */
  force?: boolean;
  /** Identifies the sources in later checks for a change. */
  sourceHash?: string;
}

export function hashFeed({ gtfsZip }: ImportSources): string {
  return createHash('sha256').update(gtfsZip).digest('hex');
}

export async function importTimetable(
  store: LockedSnapshotStore,
  sources: ImportSources,
  context: ImportContext,
  {
    force = false,
    sourceHash = hashFeed(sources),
  }: ImportTimetableOptions = {},
) {
  const compiled = await runCompilerProcess(sources, context);
  const timeMs = context.clock.getTimeMs();
  const activeRow = await findActiveSnapshotRow(store);
  const problem =
    activeRow &&
    !force &&
    findReplacementProblem(compiled.summary, activeRow.summary, timeMs);
  if (problem) {
    throw new OperatorError(
      `${formatImportSummary(compiled.summary)}\nThe feed ${problem}, so timetable ${activeRow.id} stays active. "timetable import --force" overrides this.`,
    );
  }
  context.reportProgress('Storing the snapshot');
  const id = await addActiveSnapshot(store, {
    ...compiled,
    sources,
    sourceHash,
    importedAt: new Date(timeMs),
  });
  return { ...compiled, id };
}
