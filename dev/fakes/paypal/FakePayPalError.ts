import { createResourceId } from './ledger';

const ERROR_NAMES = {
  400: 'INVALID_REQUEST',
  401: 'AUTHENTICATION_FAILURE',
  404: 'RESOURCE_NOT_FOUND',
  422: 'UNPROCESSABLE_ENTITY',
  500: 'INTERNAL_SERVER_ERROR',
};

export class FakePayPalError extends Error {
  constructor(
    readonly statusCode: keyof typeof ERROR_NAMES,
    issue: string,
    readonly links: object[] = [],
  ) {
    super(issue);
  }

  representBody() {
    return {
      name: ERROR_NAMES[this.statusCode],
      message: 'The fake PayPal server refused the request.',
      debug_id: createResourceId(),
      details: [{ issue: this.message }],
      links: this.links,
    };
  }
}
