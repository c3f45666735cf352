import { JourneySchema, JourneysResponseSchema } from '@taktline/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { encodeToken } from '../opaqueTokens';
import {
  createGeoEndpoint,
  createStopPosition,
  createTestPlanner,
} from './support/createTestPlanner';

const ORIGIN = createGeoEndpoint(-100);

const planner = await createTestPlanner(
  { T1: 'A 08:00, B 08:10', T2: 'B2 08:20, C 08:30, A 08:40' },
  {
    stops: {
      B2: createStopPosition(3100),
      unserved: { stop_lat: '', stop_lon: '' },
    },
  },
);

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(
    'A',
    'B',
    'B2',
    'C',
    'unserved',
    'T1',
    'T2',
    true,
    false,
    null,
    0,
    1,
    -1,
  ),
  fc.integer(),
  fc.integer().map(seconds => seconds * 32),
);

function replaceNode(node, [index, ...path], replacement) {
  if (
    index === undefined ||
    typeof node !== 'object' ||
    !node ||
    Object.keys(node).length === 0
  ) {
    return replacement;
  }
  const key = Object.keys(node)[index % Object.keys(node).length];
  return Object.assign(structuredClone(node), {
    [key]: replaceNode(node[key], path, replacement),
  });
}

/** Random text, a truncated token, or a token with some of its values replaced. */
function createTokenArbitrary(token) {
  const content = JSON.parse(Buffer.from(token, 'base64url').toString());
  const edit = fc.tuple(
    fc.array(fc.nat(59), { minLength: 1, maxLength: 4 }),
    replacementArbitrary,
  );
  const editedToken = fc
    .array(edit, { minLength: 1, maxLength: 2 })
    .map(edits =>
      encodeToken(
        edits.reduce(
          (node, [path, value]) => replaceNode(node, path, value),
          content,
        ),
      ),
    );
  return fc.oneof(
    fc.string(),
    fc.nat(token.length).map(length => token.slice(0, length)),
    { arbitrary: editedToken, weight: 8 },
  );
}

/** Returns how many tokens were accepted. Each of the others must be rejected as a client error. */
function countAcceptedTokens(token, responseSchema, handleRequest) {
  const tokens = fc.sample(createTokenArbitrary(token), {
    seed: 8,
    numRuns: 6000,
  });
  const responses = tokens.flatMap(mutatedToken => {
    try {
      return handleRequest(mutatedToken);
    } catch (error) {
      if (v.isValiError(error) || error.statusCode < 500) {
        return [];
      }
      throw new Error(`Token ${mutatedToken} caused a server error`, {
        cause: error,
      });
    }
  });
  expect(responses.filter(response => !v.is(responseSchema, response))).toEqual(
    [],
  );
  return responses.length;
}

test('a damaged cursor gives a valid page or a client error', () => {
  const { nextCursor } = planner.planPage(ORIGIN, 'C', '07:00');
  const planPage = cursor => planner.planPage(ORIGIN, 'C', '07:00', { cursor });
  expect(
    countAcceptedTokens(nextCursor, JourneysResponseSchema, planPage),
  ).toBeGreaterThan(50);
});

test('a damaged journey id gives a valid journey or a client error', () => {
  const [{ id }] = planner.planPage(ORIGIN, 'C', '07:00').journeys;
  expect(
    countAcceptedTokens(id, JourneySchema, planner.refreshJourney),
  ).toBeGreaterThan(50);
});
