import { UNEXPECTED_ERROR } from '../constants/errorCodes';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The server's error code, or one from `constants/errorCodes`. */
  readonly code: string;
  /** HTTP status; null when no response arrived. */
  readonly status: number | null;
  /** The other fields of the response's `error` object. */
  readonly details: Record<string, unknown>;

  constructor(
    code: string,
    message: string,
    status: number | null = null,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : UNEXPECTED_ERROR;
}
