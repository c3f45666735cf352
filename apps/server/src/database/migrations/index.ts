import type { Migration } from '../Migration';
import { createAccounts } from './createAccounts';
import { createOperatorAlerts } from './createOperatorAlerts';
import { createOrders } from './createOrders';
import { createTickets } from './createTickets';
import { createSnapshots } from './createSnapshots';

/** Applied in this order. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [
  createAccounts,
  createOrders,
  createTickets,
  createSnapshots,
  createOperatorAlerts,
];
