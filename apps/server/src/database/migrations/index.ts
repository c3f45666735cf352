import type { Migration } from '../Migration';
import { createSnapshots } from './createSnapshots';

/** Applied in this order. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [createSnapshots];
