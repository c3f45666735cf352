import { NO_CONNECTION } from '../constants/errorCodes';
import { getErrorCode } from './ApiError';

/** The reason why the latest fetch failed or cannot start; null otherwise. */
export function getQueryErrorCode(query: {
  isPaused: boolean;
  error: unknown;
}): string | null {
  if (query.isPaused) {
    return NO_CONNECTION;
  }
  return query.error ? getErrorCode(query.error) : null;
}
