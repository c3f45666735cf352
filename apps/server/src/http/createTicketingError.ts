import {
  TICKETING_ERROR_STATUSES,
  type TicketingErrorCode,
  type TicketingErrorDetails,
} from '@taktline/core';
import { ApiError } from './ApiError';

export function createTicketingError(
  code: TicketingErrorCode,
  message: string,
  {
    retryAfterSeconds,
    ...details
  }: TicketingErrorDetails & { retryAfterSeconds?: number } = {},
): ApiError {
  return new ApiError(TICKETING_ERROR_STATUSES[code], code, message, {
    details,
    retryAfterSeconds,
  });
}
