import type { VoucherRow } from '../database/models/voucherModel';

/** A voucher that a pending order has reserved is still `valid`. */
export function getVoucherStatus(
  { expiresAt, redeemedAt, revokedAt }: VoucherRow,
  now: Date,
): 'valid' | 'redeemed' | 'revoked' | 'expired' {
  if (redeemedAt) {
    return 'redeemed';
  }
  if (revokedAt) {
    return 'revoked';
  }
  return expiresAt > now ? 'valid' : 'expired';
}
