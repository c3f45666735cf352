import fc from 'fast-check';
import { createDeepLink } from '../../utils/createDeepLink';
import { DEEP_LINKS } from '../deepLinks';
import { parseDeepLink } from '../parseDeepLink';

const FUZZ_OPTIONS = { seed: 20270107, numRuns: 2000 };
const RESOURCES = Object.values(DEEP_LINKS)
  .filter(({ path }) => path.includes('/:'))
  .map(({ path }) => path.split('/')[0]);
const URL_TOKENS = [
  ...RESOURCES,
  ...'search from to fromName time screen params __proto__ constructor stop: geo: / // .. ? & = # % %2F %00 %E0%A4 %ED%A0%80 + [] \ud800'.split(
    ' ',
  ),
];

test('a search link accepts encoded and unencoded parameters', () => {
  const expected = {
    name: 'SearchLink',
    params: { from: 'geo:50.5,10', to: 'Mill Bridge' },
  };
  expect(
    parseDeepLink('taktline://search?from=geo:50.5,10&to=Mill+Bridge'),
  ).toEqual(expected);
  expect(
    parseDeepLink('Taktline://search/?from=geo%3A50.5%2C10&to=Mill%20Bridge'),
  ).toEqual(expected);
});

test('undeclared parameters never reach a screen', () => {
  expect(parseDeepLink('taktline://journey/abc?from=x&screen=Cart')).toEqual({
    name: 'JourneyDetail',
    params: { journeyId: 'abc' },
  });
});

test.each([
  ['another scheme', 'https://journey/abc'],
  ['an unknown path', 'taktline://Payment'],
  ['a missing id', 'taktline://journey/'],
  ['malformed percent-encoding', 'taktline://journey/%E0%A4'],
  ['a repeated parameter', 'taktline://search?to=a&to=b'],
  ['an oversized id', `taktline://journey/${'a'.repeat(5000)}`],
])('a link with %s is rejected', (_description, url) => {
  expect(parseDeepLink(url)).toBeNull();
});

test('any id survives creating and parsing a link', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...RESOURCES),
      fc.oneof(
        fc.string({ minLength: 1 }),
        fc.string({ unit: 'grapheme', minLength: 1 }),
      ),
      (resource, id) => {
        expect(
          Object.values(parseDeepLink(createDeepLink(resource, id)).params),
        ).toEqual([id]);
      },
    ),
    FUZZ_OPTIONS,
  );
});

test('any URL yields null or a linkable screen with string parameters', () => {
  const prefixes = fc.constantFrom(
    '',
    'search?',
    ...Object.values(DEEP_LINKS).map(({ path }) => path.split(':')[0]),
  );
  const tokens = fc.array(
    fc.oneof(
      fc.constantFrom(...URL_TOKENS),
      fc.string({ unit: 'binary', maxLength: 4 }),
    ),
  );
  const routes = fc
    .sample(fc.tuple(prefixes, tokens), FUZZ_OPTIONS)
    .map(([prefix, parts]) =>
      parseDeepLink(`taktline://${prefix}${parts.join('')}`),
    )
    .filter(route => route !== null);

  expect(new Set(routes.map(route => route.name))).toEqual(
    new Set(Object.keys(DEEP_LINKS)),
  );
  expect(
    routes
      .flatMap(route => Object.values(route.params ?? {}))
      .filter(value => typeof value !== 'string'),
  ).toEqual([]);
});
