import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';

export interface SalesEntry {
  /** `YYYY-MM-DD HH:MM:SS` in the order's time zone. */
  localTime: string;
  type: 'sale' | 'unticketed_payment' | 'refund';
  reason: string | null;
  orderId: string;
  receiptNumber: string | null;
  captureId: string | null;
  refundId: string | null;
  ticketId: string | null;
  productId: string | null;
  productName: string | null;
  voucherCode: string | null;
  currency: string;
  discountCents: number;
  /** Negative for a refund. */
  grossCents: number;
  taxRate: number;
  taxCents: number;
}

/** The bounds in UTC cover every time zone and let each branch use an index. */
const ENTRIES_SQL = `
  WITH entries AS NOT MATERIALIZED (
    SELECT issued_at AS time, 'sale' AS type, NULL AS reason, order_id, id AS ticket_id,
           NULL AS refund_id, currency, discount_cents, price_cents AS gross_cents, tax_cents
    FROM tickets
    UNION ALL
    SELECT captured_at, 'unticketed_payment', failure_reason, id, NULL,
           NULL, captured_currency, 0, captured_cents, 0
    FROM orders WHERE status <> 'paid'
    UNION ALL
    SELECT completed_at, 'refund', reason, order_id, ticket_id,
           paypal_refund_id, currency, 0, -amount_cents, -tax_cents
    FROM refunds)
  SELECT to_char(time AT TIME ZONE orders.time_zone, 'YYYY-MM-DD HH24:MI:SS') AS "localTime",
         type, reason, orders.id AS "orderId", receipt_number AS "receiptNumber",
         capture_id AS "captureId", refund_id AS "refundId", ticket_id AS "ticketId",
         product_id AS "productId", product_names ->> 'en' AS "productName",
         voucher_code AS "voucherCode", entries.currency, entries.discount_cents AS "discountCents",
         gross_cents AS "grossCents", entries.tax_cents AS "taxCents",
         CASE WHEN status = 'paid' THEN tax_rate ELSE 0 END AS "taxRate"
  FROM entries
  JOIN orders ON orders.id = entries.order_id
  LEFT JOIN tickets ON tickets.id = ticket_id
  WHERE time > ($1::date - 1)::timestamp AT TIME ZONE 'UTC'
    AND time < ($1::date + 2)::timestamp AT TIME ZONE 'UTC'
    AND (time AT TIME ZONE orders.time_zone)::date = $1::date
  ORDER BY time, receipt_number, orders.id, type DESC, unit_index`;

/** Every movement of money on one local `date`. */
export function findSalesEntries(
  sequelize: Sequelize,
  date: string,
  transaction: Transaction,
): Promise<SalesEntry[]> {
  return sequelize.query<SalesEntry>(ENTRIES_SQL, {
    bind: [date],
    type: QueryTypes.SELECT,
    transaction,
  });
}
