import { OperatorError } from '../../OperatorError';

const MAX_QUOTED_LENGTH = 80;

/** A defect that invalidates one row, or the trip that the row belongs to. */
export class RowError extends Error {
  /** The message without the value; equal for all rows with the same defect. */
  override readonly cause: string;

  constructor(subject: string, value: string, problem: string) {
    super(
      `${subject} ${JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH))} ${problem}`,
    );
    this.cause = `${subject} ${problem}`;
  }
}

export interface Defect {
  rowCount: number;
  /** Names the file, line and cause of the first occurrence. */
  message: string;
}

export function formatDefect({ rowCount, message }: Defect): string {
  return rowCount > 1 ? `${message} (${rowCount} rows in total)` : message;
}

/** Forwards progress and counts defective rows by cause. */
export class ImportReport {
  private readonly defectsByCause = new Map<string, Defect>();

  constructor(readonly reportProgress: (message: string) => void) {}

  /** Rethrows an `error` that is not a `RowError`. */
  addDefect(fileName: string, lineNumber: number, error: unknown): void {
    if (!(error instanceof RowError)) {
      throw error;
    }
    const key = `${fileName} ${error.cause}`;
    const defect = this.defectsByCause.get(key) ?? {
      rowCount: 0,
      message: `${fileName} line ${lineNumber}: ${error.message}`,
    };
    defect.rowCount++;
    this.defectsByCause.set(key, defect);
  }

  /** In order of first occurrence, so a defect precedes its consequences. */
  listDefects(): Defect[] {
    return [...this.defectsByCause.values()];
  }

  /** Creates the error for an unusable feed, followed by the defects that explain it. */
  createRefusal(message: string): OperatorError {
    return new OperatorError(
      [message, ...this.listDefects().map(formatDefect)].join('\n  '),
    );
  }
}
