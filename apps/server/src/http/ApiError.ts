interface ApiErrorOptions {
  /** Extra members of the response's `error` object. */
  details?: Record<string, unknown>;
  retryAfterSeconds?: number;
}

/** Sent as `{ error: { code, message } }`. The app selects its own text by `code`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message);
  }
}
