import { setTimeout } from 'node:timers/promises';
import { Gauge, type Registry } from 'prom-client';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { UNRESOLVED_PAYMENT_CONDITION } from './unresolvedPayment';

/** Well below Prometheus's default scrape timeout of 10 seconds. */
const COUNT_TIMEOUT_MS = 3000;

/** The counts cover all instances. They are NaN while the database is unreachable. */
export function registerOrderMetrics(
  metrics: Registry,
  { models }: DatabaseContext,
): void {
  const registerGauge = (
    name: string,
    help: string,
    countRows: () => Promise<number>,
  ) =>
    new Gauge({
      name,
      help,
      registers: [metrics],
      async collect() {
        this.set(
          await Promise.race([
            countRows().catch(() => NaN),
            setTimeout(COUNT_TIMEOUT_MS, NaN, { ref: false }),
          ]),
        );
      },
    });
  registerGauge(
    'taktline_unresolved_payments',
    'Orders whose capture is pending or of unknown outcome',
    () => models.Order.count({ where: UNRESOLVED_PAYMENT_CONDITION }),
  );
  registerGauge(
    'taktline_pending_refunds',
    'Refunds that PayPal has not completed',
    () => models.Refund.count({ where: { completedAt: null } }),
  );
  registerGauge(
    'taktline_queued_mails',
    'Receipts and refund notices that the SMTP server has not accepted',
    () => models.QueuedMail.count(),
  );
}
