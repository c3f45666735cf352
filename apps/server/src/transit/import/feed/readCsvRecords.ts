import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { OperatorError } from '../../../OperatorError';
import { MAX_LINE_BYTES } from '../importLimits';

const CSV_FORMAT = { delimiter: ',', newline: '\n' } as const;
const CARRIAGE_RETURN = 0x0d;
const MAX_RECORD_LINE_COUNT = 20;
const PADDING_BEFORE_QUOTED_VALUE = /(^|,)[ \t]+(?="[^"\n]*"[ \t]*(,|$))/gm;
/** A value is quoted only if its closing quote precedes a comma and no other value opens inside it. */
const VALUE_WITH_STRAY_QUOTES = /,(?:"((?:(?!,").)*?)"(?=,|$)|([^,]*))/g;

type RecordVisitor = (values: string[], lineNumber: number) => void;

function countLines(text: string): number {
  let lineCount = 1;
  for (
    let index = text.indexOf('\n');
    index >= 0;
    index = text.indexOf('\n', index + 1)
  ) {
    lineCount++;
  }
  return lineCount;
}

/**
 * A quote that is open at the end of a line continues only into a well-formed
 * record. Otherwise it is a stray quote, which must not absorb the next rows.
 */
function parseFirstRecord(lines: string[], columnCount: number) {
  const { data, errors } = Papa.parse<string[]>(`${lines.join('\n')}\n`, {
    ...CSV_FORMAT,
    preview: 1,
  });
  const lineCount = countLines(data[0].join(''));
  if (
    errors.length === 0 &&
    (lineCount === 1 || data[0].length === columnCount)
  ) {
    return { values: data[0], lineCount };
  }
  const values = Array.from(
    `,${lines[0]}`.matchAll(VALUE_WITH_STRAY_QUOTES),
    ([, quotedValue, plainValue]) =>
      plainValue ?? quotedValue.replaceAll('""', '"'),
  );
  return { values, lineCount: 1 };
}

/** Streams the records of a UTF-8 CSV file with the number of their first line. `values` is valid only during the call. */
export async function readCsvRecords(
  fileName: string,
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  visitRecord: RecordVisitor,
): Promise<void> {
  let lineNumber = 1;
  let columnCount = 0;

  function emitRecord(values: string[], lineCount: number): void {
    if (values.some(value => value.trim())) {
      columnCount ||= values.length;
      visitRecord(values, lineNumber);
    }
    lineNumber += lineCount;
    // Papa Parse holds its rows past minor garbage collections, which would promote every value.
    values.length = 0;
  }

  function decodeLines(bytes: Buffer): string {
    const text = bytes.toString(
      'utf8',
      0,
      bytes.length - Number(bytes.at(-1) === CARRIAGE_RETURN),
    );
    if (!isUtf8(bytes)) {
      const lineOffset = countLines(text.slice(0, text.indexOf('\uFFFD'))) - 1;
      throw new OperatorError(
        `${fileName} line ${lineNumber + lineOffset}: invalid UTF-8; save the file in that encoding`,
      );
    }
    return text.includes(' "')
      ? text.replace(PADDING_BEFORE_QUOTED_VALUE, '$1')
      : text;
  }

  /** Returns the last lines if a record that starts there may continue in the next chunk. */
  function parseLines(bytes: Buffer, lookaheadLineCount: number): string[] {
    const text = decodeLines(bytes);
    const newline = text.includes('\r') ? '\r\n' : '\n';
    const { data, errors } = Papa.parse<string[]>(text, {
      ...CSV_FORMAT,
      newline,
    });
    if (
      errors.length === 0 &&
      data.length > 1 &&
      data.length === countLines(text)
    ) {
      data.forEach(values => emitRecord(values, 1));
      return [];
    }
    const lines = text.split(/\r\n?|\n/);
    let index = 0;
    while (index < lines.length - lookaheadLineCount) {
      const { values, lineCount } = parseFirstRecord(
        lines.slice(index, index + MAX_RECORD_LINE_COUNT),
        columnCount,
      );
      emitRecord(values, lineCount);
      index += lineCount;
    }
    return lines.slice(index);
  }

  let pendingBytes = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([pendingBytes, chunk]);
    const lineEnd = bytes.lastIndexOf('\n');
    const deferredLines =
      lineEnd < 0
        ? []
        : parseLines(bytes.subarray(0, lineEnd), MAX_RECORD_LINE_COUNT);
    pendingBytes = Buffer.concat([
      ...deferredLines.map(line => Buffer.from(`${line}\n`)),
      bytes.subarray(lineEnd + 1),
    ]);
    if (pendingBytes.length > MAX_LINE_BYTES) {
      throw new OperatorError(
        `${fileName} line ${lineNumber}: the row exceeds the limit of ${MAX_LINE_BYTES} bytes`,
      );
    }
  }
  parseLines(pendingBytes, 0);
}
