import { MINUTE_MS } from '@taktline/core';
import type { DataStatus } from '../../../../apps/mobile/src/utils/dataStatus';

const CURRENT: DataStatus = {
  errorCode: null,
  updatedAtMs: Date.now(),
  isCurrent: true,
  isRefreshSlow: false,
};
const CACHED = {
  ...CURRENT,
  isCurrent: false,
  updatedAtMs: Date.now() - 12 * MINUTE_MS,
};

export const SAMPLE_STATUSES = {
  current: CURRENT,
  offline: { ...CACHED, errorCode: 'no_connection' },
  serverError: { ...CACHED, errorCode: 'unexpected_error' },
  slow: { ...CACHED, isRefreshSlow: true },
} satisfies Record<string, DataStatus>;
