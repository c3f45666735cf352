import { MIB } from '../../byteUnits';
import type { CompiledSnapshot } from '../../transit/import/compilerMessages';
import { formatImportSummary } from '../../transit/import/ImportSummary';
import { findValidityProblem } from '../../transit/import/replacementRules';
import type { CliContext } from '../CliContext';

export function printImportResult(
  { clock, printLine, printProgress }: CliContext,
  { summary, bytes, peakMemoryMib }: CompiledSnapshot,
): void {
  printProgress(
    `Compiled ${Math.ceil(bytes.length / MIB)} MiB with a peak memory of ${peakMemoryMib} MiB`,
  );
  printLine(formatImportSummary(summary));
  const problem = findValidityProblem(summary, clock.getTimeMs());
  if (problem) {
    printLine(`Warning: the timetable ${problem}.`);
  }
}
