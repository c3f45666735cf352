import { HOUR_MS } from '@taktline/core';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { createSharedRateLimiter } from '../http/createSharedRateLimiter';
import type { ServerSettings } from '../settings/serverSettings';

const UNKNOWN_VOUCHERS_PER_USER_PER_HOUR = 10;

export type VoucherRateLimiter = (
  voucherCode: string | null,
  client: { ip: string; userId?: string },
) => Promise<void>;

/**
 * Only unknown codes count, because the app quotes a cart with its voucher
 * after every change. Past the limit a known code is refused as well.
 */
export function createVoucherRateLimiter(
  context: DatabaseContext & { settings: ServerSettings },
): VoucherRateLimiter {
  const ipLimiter = createSharedRateLimiter(context, {
    subject: 'unknown voucher codes per IP address',
    maxCount: context.settings.UNKNOWN_VOUCHERS_PER_IP_PER_HOUR,
    windowMs: HOUR_MS,
  });
  const userLimiter = createSharedRateLimiter(context, {
    subject: 'unknown voucher codes per account',
    maxCount: UNKNOWN_VOUCHERS_PER_USER_PER_HOUR,
    windowMs: HOUR_MS,
  });
  return async (voucherCode, { ip, userId }) => {
    if (voucherCode === null) {
      return;
    }
    const voucher = await context.models.Voucher.findByPk(voucherCode);
    const method = voucher ? 'assertAttemptsLeft' : 'countAttempt';
    await ipLimiter[method](ip);
    if (userId !== undefined) {
      await userLimiter[method](userId);
    }
  };
}
