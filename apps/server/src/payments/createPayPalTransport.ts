import { MINUTE_MS, SECOND_MS } from '@taktline/core';
import * as v from 'valibot';
import type { Clock } from '../clock';
import type { Settings } from '../settings/parseSettings';
import type { PAYPAL_SETTINGS } from '../settings/ticketingSettings';
import { hasResponseStatus, PayPalError } from './PayPalError';
import { ErrorBodySchema, TokenSchema } from './payPalSchemas';

const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;

export type PayPalSettings = Settings<typeof PAYPAL_SETTINGS>;

/** Every failure is a `PayPalError`, whose message holds no token. */
async function fetchJson<Schema extends v.GenericSchema>(
  settings: PayPalSettings,
  path: string,
  schema: Schema,
  init: RequestInit,
): Promise<v.InferOutput<Schema>> {
  const operation = `${init.method} ${path}`;
  const response = await fetch(settings.PAYPAL_API_URL + path, {
    ...init,
    signal: AbortSignal.timeout(settings.PAYPAL_TIMEOUT_MS),
  }).catch((error: Error) => {
    throw new PayPalError(`${operation} failed: ${error.message}`);
  });
  const body: unknown = await response.json().catch(() => undefined);
  if (!response.ok) {
    const errorBody = v.parse(ErrorBodySchema, body);
    const issues = errorBody.details.map(({ issue }) => ` ${issue}`).join('');
    throw new PayPalError(
      `${operation} returned ${response.status}${issues} (debug_id ${errorBody.debug_id ?? 'none'})`,
      { ...errorBody, status: response.status },
    );
  }
  const result = v.safeParse(schema, body);
  if (!result.success) {
    throw new PayPalError(
      `${operation} returned ${response.status} with an invalid ${v.getDotPath(result.issues[0]) ?? 'body'}`,
    );
  }
  return result.output;
}

/** Returns a function that sends one authenticated request: a POST if it has `json`, otherwise a GET. */
export function createPayPalTransport(settings: PayPalSettings, clock: Clock) {
  const credentials = Buffer.from(
    `${settings.PAYPAL_CLIENT_ID}:${settings.PAYPAL_CLIENT_SECRET}`,
  ).toString('base64');
  let token = { value: '', expiryMs: -Infinity };
  let tokenRequest: Promise<string> | undefined;

  async function fetchAccessToken(): Promise<string> {
    const body = await fetchJson(settings, '/v1/oauth2/token', TokenSchema, {
      method: 'POST',
      headers: { authorization: `Basic ${credentials}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
    });
    const lifetimeMs = body.expires_in * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS;
    token = {
      value: body.access_token,
      expiryMs: clock.getTimeMs() + lifetimeMs,
    };
    return token.value;
  }

  /** Concurrent callers share one token request, and a failure is not cached. */
  async function getAccessToken(rejectedToken?: string): Promise<string> {
    if (token.value !== rejectedToken && clock.getTimeMs() < token.expiryMs) {
      return token.value;
    }
    tokenRequest ??= fetchAccessToken().finally(() => {
      tokenRequest = undefined;
    });
    return tokenRequest;
  }

  return async function sendRequest<Schema extends v.GenericSchema>(
    path: string,
    schema: Schema,
    { json, requestId }: { json?: string; requestId?: string } = {},
  ): Promise<v.InferOutput<Schema>> {
    const sendWithToken = (accessToken: string) =>
      fetchJson(settings, path, schema, {
        method: json === undefined ? 'GET' : 'POST',
        headers: {
          authorization: `Bearer ${accessToken}`,
          'content-type': 'application/json',
          prefer: 'return=representation',
          ...(requestId && { 'paypal-request-id': requestId }),
        },
        body: json,
      });
    const accessToken = await getAccessToken();
    return sendWithToken(accessToken).catch(async error => {
      if (!hasResponseStatus(error, 401)) {
        throw error;
      }
      return sendWithToken(await getAccessToken(accessToken));
    });
  };
}
