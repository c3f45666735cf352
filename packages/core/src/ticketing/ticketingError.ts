/** The HTTP status of each error code of the account and ticketing endpoints. */
export const TICKETING_ERROR_STATUSES = {
  unauthorized: 401,
  /** Wrong, expired, already used, or out of attempts. */
  code_invalid: 400,
  rate_limited: 429,
  mail_unavailable: 503,
  voucher_invalid: 422,
  /** With `itemIndex`. */
  product_not_found: 422,
  /** With `itemIndex`. */
  valid_from_invalid: 422,
  name_required: 422,
  /** With `totalCents`. */
  price_changed: 409,
  /** With `orderId`: the key was used with another body. */
  idempotency_key_reused: 409,
  /** With `orderId`. */
  payment_in_progress: 409,
  /** With `orderId`: PayPal did not answer. The same key retries. */
  payment_unavailable: 503,
  order_not_found: 404,
  ticket_not_found: 404,
  /** The ticket's validity has started. */
  ticket_not_refundable: 409,
} as const;
export type TicketingErrorCode = keyof typeof TICKETING_ERROR_STATUSES;

/** Members of the response's `error` object beside `code` and `message`. */
export interface TicketingErrorDetails {
  itemIndex?: number;
  orderId?: string;
  totalCents?: number;
}
