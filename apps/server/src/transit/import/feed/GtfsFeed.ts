import { OperatorError } from '../../../OperatorError';
import { MAX_ROW_COUNT } from '../importLimits';
import { RowError, type ImportReport } from '../ImportReport';
import { GtfsRow } from './GtfsRow';
import { readCsvRecords } from './readCsvRecords';

const PROGRESS_ROW_INTERVAL = 500_000;

/** Opens a file, by its lowercase name, as a stream of bytes. */
export type GtfsFiles = Map<
  string,
  () => AsyncIterable<Buffer> | Iterable<Buffer>
>;

function parseHeader(
  location: string,
  header: string[],
  requiredColumns: string[],
): Record<string, number> {
  const columns = header.map(name => name.trim().toLowerCase());
  const missingColumn = requiredColumns.find(name => !columns.includes(name));
  if (missingColumn) {
    const hint = /[;\t|]/.test(columns[0])
      ? '; columns must be separated by commas'
      : '';
    throw new OperatorError(
      `${location}: the header lacks the column ${missingColumn}${hint}`,
    );
  }
  const duplicateColumn = requiredColumns.find(
    name => columns.indexOf(name) !== columns.lastIndexOf(name),
  );
  if (duplicateColumn) {
    throw new OperatorError(
      `${location}: the header repeats the column ${duplicateColumn}`,
    );
  }
  return Object.fromEntries(columns.map((name, index) => [name, index]));
}

export class GtfsFeed {
  constructor(
    private readonly files: GtfsFiles,
    readonly report: ImportReport,
  ) {}

  hasTable(fileName: string): boolean {
    return this.files.has(fileName);
  }

  /** An absent table has no rows. A row is skipped and counted when `visitRow` throws `RowError`. */
  async readTable(
    fileName: string,
    requiredColumns: string[],
    visitRow: (row: GtfsRow) => void,
    onSkippedRow?: (row: GtfsRow) => void,
  ): Promise<void> {
    const openFile = this.files.get(fileName);
    if (!openFile) {
      return;
    }
    this.report.reportProgress(`Reading ${fileName}`);
    let row: GtfsRow | undefined;
    let rowCount = 0;
    await readCsvRecords(fileName, openFile(), (values, lineNumber) => {
      if (!row) {
        row = new GtfsRow(
          parseHeader(
            `${fileName} line ${lineNumber}`,
            values,
            requiredColumns,
          ),
          values.length,
        );
        return;
      }
      if (++rowCount > MAX_ROW_COUNT) {
        throw new OperatorError(
          `${fileName} line ${lineNumber}: the table exceeds the limit of ${MAX_ROW_COUNT} rows`,
        );
      }
      if (rowCount % PROGRESS_ROW_INTERVAL === 0) {
        this.report.reportProgress(`Reading ${fileName}: ${rowCount} rows`);
      }
      try {
        row.setRecord(values, lineNumber);
        visitRow(row);
      } catch (error) {
        this.report.addDefect(fileName, lineNumber, error);
        onSkippedRow?.(row);
      }
    });
    if (!row) {
      this.report.addDefect(
        fileName,
        1,
        new RowError('the header', '', 'is missing'),
      );
    }
  }
}
