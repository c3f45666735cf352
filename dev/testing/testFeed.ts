import Papa from 'papaparse';
import { encodeZip } from '../demo-region/gtfs/encodeZip';

export type TestRow = Record<string, string | number | undefined>;

/** Tables by file name without `.txt`, as rows or as the file's content. Undefined omits a table. */
export type TestTables = Record<
  string,
  TestRow[] | string | Buffer | undefined
>;

function encodeTable(table: TestRow[] | string | Buffer): Buffer {
  if (!Array.isArray(table)) {
    return Buffer.from(table);
  }
  const columns = [...new Set(table.flatMap(Object.keys))];
  return Buffer.from(
    table.length > 0 ? Papa.unparse(table, { columns, newline: '\n' }) : '',
  );
}

export function encodeTables(
  tables: TestTables,
): [fileName: string, bytes: Buffer][] {
  return Object.entries(tables).flatMap(([name, table]) =>
    table === undefined ? [] : [[`${name}.txt`, encodeTable(table)]],
  );
}

export function createTestZip(tables: TestTables): Promise<Buffer> {
  return encodeZip(encodeTables(tables));
}
