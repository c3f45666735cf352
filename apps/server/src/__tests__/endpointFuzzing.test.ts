import { randomUUID } from 'node:crypto';
import { ErrorResponseSchema } from '@taktline/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { afterAll, expect, test } from 'vitest';
import { startDevServer } from '../../../../dev/startDevServer';
import { SINGLE_ORDER } from '../../../../dev/testing/setUpTicketing';
import { createRiderClient } from '../../../../dev/ticketing/createRiderClient';

const START_TIME = '2027-01-07T07:00:00Z';
const server = await startDevServer({ startTimeMs: Date.parse(START_TIME) });
afterAll(server.close);

/** A request starts from these values, so that a mutation reaches the code behind validation. */
const VALID_VALUES = {
  ...SINGLE_ORDER,
  code: '123456',
  email: 'rider@example.org',
  from: 'stop:central',
  q: 'mill',
  serviceDate: '2027-01-07',
  stop: 'central',
  time: START_TIME,
  to: 'geo:50.51,10.01',
  tripId: 'T4-0-0804',
};
const BOUNDARY_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '%',
    "';--",
    '__proto__',
    'constructor',
    'x'.repeat(2000),
    'true',
    'central',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[
    '0',
    '-1',
    '0.5',
    '2',
    '1e400',
    'NaN',
    '99999999999999999999',
    '1,2,3,4',
    '-180,-90,180,90',
    'bus,,',
    'stop:',
    'geo:90,180',
    'geo:NaN,0',
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-31T08:00:00Z',
    '2027-01-07T08:00:00+01',
    '0000-01-01',
    '9999-12-31',
    '2027-02-31',
  ],
];
const scalarArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.maxSafeInteger(),
  fc.jsonValue({ maxDepth: 1 }),
);
const cartItemsArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.keys(SINGLE_ORDER.items[0])),
    scalarArbitrary,
  )
  .map(([key, value]) => [{ ...SINGLE_ORDER.items[0], [key]: value }]);

const { paths } = (await server.app.inject('/openapi.json')).json();
const operations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(
      ([method, { parameters = [], requestBody }]) => {
        const bodyNames = Object.keys(
          requestBody?.content['application/json'].schema.properties ?? {},
        );
        const inputs = [
          ...parameters.filter(parameter => parameter.in !== 'header'),
          ...bodyNames.map(name => ({ name, in: 'body' })),
        ];
        return [method.toUpperCase(), path, inputs];
      },
    ),
  )
  .filter(([, , inputs]) => inputs.length > 0);

function createRequest(path, inputs, values) {
  const selectEntries = location =>
    inputs
      .filter(input => input.in === location && input.name in values)
      .map(({ name }) => [name, values[name]]);
  const formatValue = value =>
    typeof value === 'string' ? value : JSON.stringify(value);
  const pathname = path.replaceAll(/\{(.+?)\}/g, (_match, name) =>
    encodeURIComponent(formatValue(values[name])),
  );
  const query = new URLSearchParams(
    selectEntries('query').map(([name, value]) => [name, formatValue(value)]),
  );
  const bodyEntries = selectEntries('body');
  return {
    url: `${pathname}?${query}`,
    body: bodyEntries.length > 0 ? Object.fromEntries(bodyEntries) : undefined,
  };
}

test('the OpenAPI document describes the parameters of the endpoints', () => {
  expect(operations.map(([, path]) => path)).toEqual(
    expect.arrayContaining([
      '/journeys',
      '/places',
      '/departures',
      '/orders',
      '/profile',
    ]),
  );
});

test.each(operations)(
  '%s %s answers mutated parameters without a server error',
  async (method, path, inputs) => {
    const email = `${randomUUID()}@example.org`;
    const code = await createRiderClient(server, email).requestSignInCode();
    const { token } = (
      await server.app.inject({
        method: 'POST',
        url: '/auth/verify',
        body: { email, code },
      })
    ).json();
    const mutationArbitrary = fc.oneof(
      ...inputs.map(({ name }) =>
        fc.tuple(
          fc.constant(name),
          name === 'items'
            ? fc.oneof(cartItemsArbitrary, scalarArbitrary)
            : scalarArbitrary,
        ),
      ),
    );
    await fc.assert(
      fc.asyncProperty(mutationArbitrary, async ([name, value]) => {
        await server.context.sequelize.query('DELETE FROM rate_limits');
        const response = await server.app.inject({
          method,
          headers: {
            authorization: `Bearer ${token}`,
            'idempotency-key': randomUUID(),
          },
          ...createRequest(path, inputs, { ...VALID_VALUES, [name]: value }),
        });
        expect(response.statusCode).toBeLessThan(500);
        if (response.statusCode >= 400) {
          expect(v.is(ErrorResponseSchema, response.json())).toBe(true);
        }
      }),
      { seed: 1, numRuns: 80 * inputs.length },
    );
  },
);
