import { randomUUID } from 'node:crypto';
import {
  CartResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
  OrderResponseSchema,
  SignInResponseSchema,
  type CartRequest,
  type OrderResponse,
} from '@taktline/core';
import * as v from 'valibot';
import type { ApprovalOutcome } from '../fakes/paypal/ledger';

const REQUEST_TIMEOUT_MS = 30_000;
const MailListSchema = v.array(v.object({ text: v.string() }));

interface ApiResponse {
  status: number;
  headers: Headers;
  body: unknown;
}

export class ApiResponseError extends Error {
  constructor(readonly response: ApiResponse) {
    super(
      `The API returned ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }
}

export function parseResponse<Schema extends v.GenericSchema>(
  schema: Schema,
  response: ApiResponse,
): v.InferOutput<Schema> {
  if (response.status >= 400) {
    throw new ApiResponseError(response);
  }
  return v.parse(schema, response.body);
}

/** Submits the fake approval page. Returns the URL that it redirects to, without opening it. */
export async function submitApproval(
  { approvalUrl }: Pick<OrderResponse, 'approvalUrl'>,
  outcome: ApprovalOutcome | 'cancelled' = 'paid',
): Promise<string> {
  const response = await fetch(String(approvalUrl), {
    method: 'POST',
    body: new URLSearchParams({ outcome }),
    redirect: 'manual',
  });
  return v.parse(v.string(), response.headers.get('location'));
}

/** Acts as one rider over HTTP, for tests and benchmarks. */
export function createRiderClient(
  server: { apiUrl: string; fakesUrl: string },
  email = `${randomUUID()}@example.org`,
) {
  let token = '';

  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const response = await fetch(server.apiUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        ...headers,
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const { status } = response;
    const responseBody = status === 204 ? null : await response.json();
    return { status, headers: response.headers, body: responseBody };
  }

  async function requestSignInCode(): Promise<string> {
    parseResponse(
      v.null(),
      await sendRequest('POST', '/auth/request', { email }),
    );
    const query = new URLSearchParams({ to: email });
    const response = await fetch(`${server.fakesUrl}/emails?${query}`);
    const [{ text }] = v.parse(MailListSchema, await response.json());
    return String(/\d{6}/.exec(text));
  }

  async function quoteCart(cart: Partial<CartRequest>) {
    const response = await sendRequest('POST', '/cart/quote', cart);
    return parseResponse(CartResponseSchema, response).cart;
  }

  const submitOrder = (body: object, idempotencyKey: string = randomUUID()) =>
    sendRequest('POST', '/orders', body, {
      [IDEMPOTENCY_KEY_HEADER]: idempotencyKey,
    });

  async function createOrder(cart: Partial<CartRequest>) {
    const { totalCents: expectedTotalCents } = await quoteCart(cart);
    const response = await submitOrder({ ...cart, expectedTotalCents });
    return parseResponse(OrderResponseSchema, response);
  }

  const getOrder = async (orderId: string) =>
    parseResponse(
      OrderResponseSchema,
      await sendRequest('GET', `/orders/${orderId}`),
    );

  return {
    email,
    sendRequest,
    requestSignInCode,
    quoteCart,
    submitOrder,
    createOrder,
    getOrder,

    /** An empty `name` leaves the profile unchanged. */
    async signIn(name = 'Sample Rider'): Promise<void> {
      const code = await requestSignInCode();
      const response = await sendRequest('POST', '/auth/verify', {
        email,
        code,
      });
      token = parseResponse(SignInResponseSchema, response).token;
      if (name) {
        parseResponse(
          v.unknown(),
          await sendRequest('PATCH', '/profile', { name }),
        );
      }
    },

    async buyTickets(cart: Partial<CartRequest>, outcome?: ApprovalOutcome) {
      const checkout = await createOrder(cart);
      await submitApproval(checkout, outcome);
      return getOrder(checkout.order.id);
    },
  };
}
