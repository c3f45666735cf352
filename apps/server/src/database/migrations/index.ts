import type { Migration } from '../Migration';

/** Applied in this order. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [];
