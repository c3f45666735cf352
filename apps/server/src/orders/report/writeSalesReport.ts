import { addDays, countDaysBetween } from '@taktline/core';
import Papa from 'papaparse';
import { Transaction, type Sequelize } from 'sequelize';
import { formatDecimalAmount } from '../../payments/money';
import { findSalesEntries, type SalesEntry } from './findSalesEntries';

/** Text that a spreadsheet would evaluate. A negative amount is a number. */
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

const COLUMNS: Record<string, (entry: SalesEntry) => string | number | null> = {
  time: entry => entry.localTime,
  type: entry => entry.type,
  reason: entry => entry.reason,
  order_id: entry => entry.orderId,
  receipt_number: entry => entry.receiptNumber,
  paypal_capture_id: entry => entry.captureId,
  paypal_refund_id: entry => entry.refundId,
  ticket_id: entry => entry.ticketId,
  product_id: entry => entry.productId,
  product_name: entry => entry.productName,
  voucher_code: entry => entry.voucherCode,
  currency: entry => entry.currency,
  voucher_discount: entry => formatDecimalAmount(entry.discountCents),
  gross: entry => formatDecimalAmount(entry.grossCents),
  tax_rate: entry => entry.taxRate,
  tax: entry => formatDecimalAmount(entry.taxCents),
  net: entry => formatDecimalAmount(entry.grossCents - entry.taxCents),
};

function formatRecord(cells: unknown[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Reads one day at a time from one database snapshot. Returns the totals by currency. */
export async function writeSalesReport(
  sequelize: Sequelize,
  { from, to }: { from: string; to: string },
  writeChunks: (chunks: AsyncIterable<string>) => Promise<void>,
) {
  const totals = new Map<
    string,
    { rowCount: number; grossCents: number; taxCents: number }
  >();

  function addToTotals({ currency, grossCents, taxCents }: SalesEntry): void {
    const total = totals.get(currency);
    totals.set(currency, {
      rowCount: (total?.rowCount ?? 0) + 1,
      grossCents: (total?.grossCents ?? 0) + grossCents,
      taxCents: (total?.taxCents ?? 0) + taxCents,
    });
  }

  async function* generateChunks(transaction: Transaction) {
    // The byte order mark makes Excel read the file as UTF-8.
    yield Papa.BYTE_ORDER_MARK + formatRecord(Object.keys(COLUMNS));
    for (let dayIndex = 0; dayIndex <= countDaysBetween(from, to); dayIndex++) {
      const entries = await findSalesEntries(
        sequelize,
        addDays(from, dayIndex),
        transaction,
      );
      entries.forEach(addToTotals);
      yield entries
        .map(entry =>
          formatRecord(Object.values(COLUMNS).map(getCell => getCell(entry))),
        )
        .join('');
    }
  }

  await sequelize.transaction(
    { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
    transaction => writeChunks(generateChunks(transaction)),
  );
  return totals;
}
