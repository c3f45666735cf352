import {
  formatServiceDate,
  parseServiceDate,
} from '../../timetable/serviceDays';
import { RowError } from '../ImportReport';

const TIME_PATTERN = /^(\d{1,2}|1[0-5]\d)(:[0-5]\d){1,2}$/;
const ZERO_CHAR_CODE = 48;
const COLON_CHAR_CODE = 58;
const DATE_PATTERN = /^(\d{4})-?(\d{2})-?(\d{2})$/;
const MAX_INTEGER = 2 ** 31 - 1;

/** Allocates nothing, because it runs twice for each stop time. */
function parseSeconds(text: string): number {
  let seconds = 0;
  let unitSeconds = 3600;
  let field = 0;
  for (let index = 0; index < text.length; index++) {
    const charCode = text.charCodeAt(index);
    if (charCode === COLON_CHAR_CODE) {
      seconds += field * unitSeconds;
      unitSeconds /= 60;
      field = 0;
    } else {
      field = 10 * field + charCode - ZERO_CHAR_CODE;
    }
  }
  return seconds + field * unitSeconds;
}

/** The current row of a table. A getter throws `RowError` for an invalid value. */
export class GtfsRow {
  lineNumber = 0;
  private values: string[] = [];
  /** Most departures repeat the arrival that was parsed before them. */
  private readonly lastTime = { text: '0:00', seconds: 0 };

  constructor(
    private readonly columnIndexes: Partial<Record<string, number>>,
    private readonly columnCount: number,
  ) {}

  /** An excess value means that an unquoted comma has shifted the columns. */
  setRecord(values: string[], lineNumber: number): void {
    this.values = values;
    this.lineNumber = lineNumber;
    for (let index = this.columnCount; index < values.length; index++) {
      if (values[index].trim()) {
        throw new RowError(
          'the value',
          values[index],
          'is beyond the last column',
        );
      }
    }
  }

  /** Returns the empty string for a blank value or an absent column. */
  getText(column: string): string {
    const index = this.columnIndexes[column];
    const value = index === undefined ? '' : this.values[index];
    return value ? value.trim() : '';
  }

  /** Returns text for display, on one line and in composed form. */
  getName(column: string): string {
    const text = this.getText(column);
    return (
      text &&
      text
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize()
    );
  }

  /** Returns an id that is neither blank nor a key of `records`. */
  getUniqueId(column: string, records: ReadonlyMap<string, unknown>): string {
    const id = this.getText(column);
    if (!id || records.has(id)) {
      throw new RowError(column, id, id ? 'is a duplicate' : 'is blank');
    }
    return id;
  }

  getReference<Value>(
    column: string,
    records: ReadonlyMap<string, Value>,
    fileName: string,
  ): Value {
    const id = this.getText(column);
    const record = records.get(id);
    if (record === undefined) {
      throw new RowError(column, id, `is not in ${fileName}`);
    }
    return record;
  }

  /** Without `defaultValue`, a blank value is invalid. */
  getInteger(
    column: string,
    defaultValue?: number,
    maximum = MAX_INTEGER,
  ): number {
    const text = this.getText(column);
    const value = text ? this.findInteger(column, maximum) : defaultValue;
    if (value === undefined) {
      throw new RowError(
        column,
        text,
        `is not an integer from 0 to ${maximum}`,
      );
    }
    return value;
  }

  /** Returns undefined, for "unknown", unless the value is an integer from 0 to `maximum`. */
  findInteger(column: string, maximum: number): number | undefined {
    const text = this.getText(column);
    const value = text ? Number(text) : -1;
    return Number.isInteger(value) && value >= 0 && value <= maximum
      ? value
      : undefined;
  }

  /** Returns NaN for a blank value. */
  getDegrees(column: string, maximum: 90 | 180): number {
    const text = this.getText(column);
    if (text && !(Math.abs(Number(text)) <= maximum)) {
      throw new RowError(
        column,
        text,
        `is not a decimal number from -${maximum} to ${maximum}`,
      );
    }
    return text ? Number(text) : NaN;
  }

  /** Returns seconds since the start of the service day. */
  getSeconds(column: string, defaultValue?: number): number {
    const text = this.getText(column);
    if (!text && defaultValue !== undefined) {
      return defaultValue;
    }
    if (text !== this.lastTime.text) {
      if (!TIME_PATTERN.test(text)) {
        throw new RowError(column, text, 'is not a time in the form HH:MM:SS');
      }
      this.lastTime.text = text;
      this.lastTime.seconds = parseSeconds(text);
    }
    return this.lastTime.seconds;
  }

  getServiceDay(column: string): number {
    const text = this.getText(column);
    const date = DATE_PATTERN.exec(text)?.slice(1).join('-') ?? '';
    const serviceDay = parseServiceDate(date);
    // Date.parse rolls February 30 over into March.
    if (Number.isNaN(serviceDay) || formatServiceDate(serviceDay) !== date) {
      throw new RowError(column, text, 'is not a date in the form YYYYMMDD');
    }
    return serviceDay;
  }
}
