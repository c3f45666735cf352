import { DAY_MS } from '@taktline/core';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { addMilliseconds } from '../database/dates';

/** Detaches old orders from their rider and erases names and barcodes. Amounts stay for the sales report. */
export async function erasePersonalData(
  { getNow, sequelize }: DatabaseContext,
  retentionDays: number,
): Promise<void> {
  const now = getNow();
  await sequelize.query(
    `WITH erased_orders AS (
       UPDATE orders SET user_id = NULL, idempotency_key = NULL, approval_url = NULL
       WHERE idempotency_key IS NOT NULL AND created_at < $cutoff
         AND status <> 'pending'
         AND NOT EXISTS (SELECT FROM tickets WHERE order_id = orders.id AND valid_to >= $now)
       RETURNING id)
     UPDATE tickets SET user_id = NULL, holder_name = '', barcode_payload = ''
     WHERE order_id IN (SELECT id FROM erased_orders)`,
    { bind: { now, cutoff: addMilliseconds(now, -retentionDays * DAY_MS) } },
  );
}
