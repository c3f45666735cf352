import { createI18n } from '../createI18n';
import * as de from '../de';
import * as en from '../en';
import { getErrorMessage } from '../getErrorMessage';
import { resolveLanguage } from '../resolveLanguage';

/** A language may spell a singular `count` out. */
function listPlaceholders(texts) {
  return typeof texts === 'string'
    ? [...new Set(texts.match(/{{(?!count)\w+}}/g))].sort()
    : Object.fromEntries(
        Object.entries(texts).map(([key, value]) => [
          key,
          listPlaceholders(value),
        ]),
      );
}

test('German has the keys and placeholders of English', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each([
  ['system', ['fr-FR', 'de-CH', 'en-US'], 'de'],
  ['system', ['nb-NO'], 'en'],
  ['en', ['de-DE'], 'en'],
])(
  'setting %s with device languages %j selects %s',
  (setting, languageTags, expected) => {
    expect(resolveLanguage(setting, languageTags)).toBe(expected);
  },
);

test.each(['unknown_code', 'constructor'])(
  'error code %s gets the generic message',
  errorCode => {
    expect(getErrorMessage(createI18n('en').t, errorCode)).toBe(
      en.errors.unexpected_error,
    );
  },
);
