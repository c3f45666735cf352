const LABEL_WIDTH = 16;

export type Field = [label: string, value: string | number | null];

/** One aligned line for each field that has a value. */
export function formatFields(fields: Field[]): string {
  return fields
    .filter(([, value]) => value !== null)
    .map(([label, value]) => label.padEnd(LABEL_WIDTH) + value)
    .join('\n');
}
