import { ApiError } from './ApiError';
import type { ApiClient } from './createApiClient';

interface Authorization {
  getToken(): string | null;
  /** Called with the token that the server answered with 401. */
  onTokenRejected(token: string): void;
}

export function createAuthorizationHeader(token: string) {
  return { Authorization: `Bearer ${token}` };
}

/** Adds the bearer token unless the request has its own. Transit requests use the plain client, so searches are never linked to an account. */
export function authorizeApiClient(
  client: ApiClient,
  { getToken, onTokenRejected }: Authorization,
): ApiClient {
  return {
    async request(responseSchema, config) {
      const token = config.headers?.Authorization ? null : getToken();
      const headers = token
        ? { ...config.headers, ...createAuthorizationHeader(token) }
        : config.headers;
      try {
        return await client.request(responseSchema, { ...config, headers });
      } catch (error) {
        if (token && error instanceof ApiError && error.status === 401) {
          onTokenRejected(token);
        }
        throw error;
      }
    },
  };
}
