import { randomUUID } from 'node:crypto';
import { Op, type Transaction, type WhereOptions } from 'sequelize';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import { addMilliseconds } from '../../database/dates';
import type { OrderRow } from '../../database/models/orderModel';
import { MAX_CAPTURE_DELAY_MS } from './findRefundReason';

/** Commits the marker. Returns its request id, or null if the order was closed or another capture has started. */
export async function startCapture(
  { getNow, models }: DatabaseContext,
  { id }: OrderRow,
): Promise<string | null> {
  const now = getNow();
  const captureRequestId = randomUUID();
  const [rowCount] = await models.Order.update(
    { captureRequestId, captureStartedAt: now, captureAttemptedAt: now },
    {
      where: {
        id,
        status: 'pending',
        captureRequestId: null,
        expiresAt: { [Op.gt]: now },
      },
    },
  );
  return rowCount === 1 ? captureRequestId : null;
}

/** Returns the stored request id, or null if a completed capture would only be refunded. */
export async function resumeCapture(
  { getNow, models }: DatabaseContext,
  { id, captureRequestId }: OrderRow,
): Promise<string | null> {
  const now = getNow();
  const earliestStart = addMilliseconds(now, -MAX_CAPTURE_DELAY_MS);
  const [rowCount] = await models.Order.update(
    { captureAttemptedAt: now },
    {
      where: {
        id,
        status: 'pending',
        captureRequestId,
        captureStartedAt: { [Op.gt]: earliestStart },
      },
    },
  );
  return rowCount === 1 ? captureRequestId : null;
}

/** Returns whether the marker was cleared. It stays when another request has recorded a capture. */
export async function clearCaptureMarker(
  { models }: DatabaseContext,
  condition: WhereOptions<OrderRow>,
  transaction: Transaction | null,
): Promise<boolean> {
  const [rowCount] = await models.Order.update(
    { captureRequestId: null, captureStartedAt: null },
    { where: { ...condition, captureId: null }, transaction },
  );
  return rowCount === 1;
}
