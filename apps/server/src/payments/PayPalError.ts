import type * as v from 'valibot';
import type { ErrorBodySchema } from './payPalSchemas';

interface ErrorResponse extends v.InferOutput<typeof ErrorBodySchema> {
  status: number;
}

/** Unless `response` says otherwise, PayPal may have carried out the request. */
export class PayPalError extends Error {
  override readonly name = 'PayPalError';

  constructor(
    message: string,
    readonly response?: ErrorResponse,
  ) {
    super(message);
  }

  hasIssue(issues: string[]): boolean {
    return (
      this.response?.status === 422 &&
      this.response.details.some(({ issue }) => issues.includes(issue))
    );
  }
}

export function hasResponseStatus(error: unknown, status: number): boolean {
  return error instanceof PayPalError && error.response?.status === status;
}
