import type { PurchaseTime } from '@taktline/core';
import { useRegion } from '../../../hooks/useRegion';
import { useServerTime } from '../../../hooks/useServerTime';

export function usePurchaseTime(): PurchaseTime {
  return { nowMs: useServerTime(), timeZone: useRegion().timeZone };
}
