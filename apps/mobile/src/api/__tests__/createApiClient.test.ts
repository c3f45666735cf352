import axios from 'axios';
import * as v from 'valibot';
import { authorizeApiClient } from '../authorizeApiClient';
import { createApiClient } from '../createApiClient';

const CountSchema = v.object({ count: v.number() });

function createClient(response) {
  const requests = [];
  const onServerTime = jest.fn();
  axios.defaults.adapter = async config => {
    requests.push(config);
    if (response instanceof Error) {
      throw response;
    }
    return {
      config,
      status: 200,
      headers: { 'server-time': '1234' },
      ...response,
    };
  };
  const client = createApiClient({
    baseUrl: '',
    getLanguage: () => 'de',
    onServerTime,
  });
  return { client, requests, onServerTime };
}

const requestCount = client => client.request(CountSchema, { url: '/count' });

test('a request has the language, a 15 s timeout and no token', async () => {
  const { client, requests } = createClient({ data: { count: 1 } });
  expect(await requestCount(client)).toEqual({ count: 1 });
  expect(requests[0].timeout).toBe(15_000);
  expect(requests[0].headers['Accept-Language']).toBe('de');
  expect(requests[0].headers.Authorization).toBeUndefined();
});

test.each([
  [
    'no response',
    new Error('Network Error'),
    { code: 'no_connection', status: null },
  ],
  [
    "a proxy's error page",
    { status: 502, data: '<html>' },
    { code: 'unexpected_error', status: 502 },
  ],
  [
    'a body that violates the schema',
    { data: { count: '1' } },
    { code: 'unexpected_error', status: 200 },
  ],
  [
    'an API error',
    {
      status: 409,
      data: { error: { code: 'price_changed', message: '', totalCents: 5 } },
    },
    { code: 'price_changed', status: 409, details: { totalCents: 5 } },
  ],
])(
  '%s rejects with its own code',
  async (_description, response, expectedError) => {
    await expect(
      requestCount(createClient(response).client),
    ).rejects.toMatchObject(expectedError);
  },
);

test('an error response also reports the server time', async () => {
  const { client, onServerTime } = createClient({ status: 500 });
  await expect(requestCount(client)).rejects.toThrow();
  expect(onServerTime).toHaveBeenCalledWith(1234);
});

test.each([
  [401, [['secret']]],
  [503, []],
])(
  'only 401 rejects the bearer token (HTTP %d)',
  async (status, expectedCalls) => {
    const { client, requests } = createClient({ status });
    const onTokenRejected = jest.fn();
    await expect(
      requestCount(
        authorizeApiClient(client, {
          getToken: () => 'secret',
          onTokenRejected,
        }),
      ),
    ).rejects.toThrow();
    expect(requests[0].headers.Authorization).toBe('Bearer secret');
    expect(onTokenRejected.mock.calls).toEqual(expectedCalls);
  },
);
