import { ApiError } from './ApiError';

export function createParameterError(
  parameter: string | undefined,
  message: string,
): ApiError {
  return new ApiError(400, 'invalid_request', message, {
    details: { parameter },
  });
}
