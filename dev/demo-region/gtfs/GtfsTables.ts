export type GtfsRow = Record<string, string | number>;

/** Rows by file name, without `.txt`. The rows of one table have the same keys. */
export type GtfsTables = Record<string, GtfsRow[]>;

/** The columns of calendar.txt. */
export const DAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

export const WHEELCHAIR = { unknown: 0, accessible: 1, inaccessible: 2 };

export function mergeTables(parts: GtfsTables[]): GtfsTables {
  const names = new Set(parts.flatMap(Object.keys));
  return Object.fromEntries(
    [...names].map(name => [name, parts.flatMap(part => part[name] ?? [])]),
  );
}
