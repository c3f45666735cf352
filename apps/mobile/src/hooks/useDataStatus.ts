import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getQueryErrorCode } from '../api/getQueryErrorCode';
import { NO_CONNECTION } from '../constants/errorCodes';
import { REFRESH_INTERVAL_MS } from '../constants/refresh';
import type { DataStatus } from '../utils/dataStatus';
import { useIsOnline } from './useIsOnline';

const MAX_CURRENT_AGE_MS = 3 * REFRESH_INTERVAL_MS;
const SLOW_REQUEST_MS = 2000;

export function useDataStatus(
  query: Pick<
    UseQueryResult,
    'dataUpdatedAt' | 'error' | 'isFetching' | 'isPaused'
  >,
): DataStatus {
  const { dataUpdatedAt, isFetching } = query;
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);

  const errorCode = useIsOnline() ? getQueryErrorCode(query) : NO_CONNECTION;
  const isRecent = Math.abs(Date.now() - dataUpdatedAt) < MAX_CURRENT_AGE_MS;
  return {
    errorCode,
    updatedAtMs: dataUpdatedAt,
    isCurrent: errorCode === null && isRecent,
    isRefreshSlow: isSlow && !isRecent,
  };
}
