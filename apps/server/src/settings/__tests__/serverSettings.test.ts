import { expect, test } from 'vitest';
import { parseSettings } from '../parseSettings';
import { SERVER_SETTINGS } from '../serverSettings';

const { DATABASE_URL, TRUSTED_PROXIES } = SERVER_SETTINGS;
const parseProxies = text =>
  parseSettings({ TRUSTED_PROXIES }, { TRUSTED_PROXIES: text }).TRUSTED_PROXIES;

test('TRUSTED_PROXIES takes addresses and ranges of both IP versions', () => {
  const text = '127.0.0.1, ::1,10.0.0.0/8,fd00::/64';
  expect(parseProxies(text)).toBe(text);
});

test.each(['true', 'localhost', '10.0.0.0/33', '0.0.0.0/0', '::1 127.0.0.1'])(
  'TRUSTED_PROXIES refuses "%s"',
  text => {
    expect(() => parseProxies(text)).toThrow('TRUSTED_PROXIES must be');
  },
);

test('a password with an unescaped percent sign is refused with the remedy', () => {
  expect(() =>
    parseSettings(
      { DATABASE_URL },
      { DATABASE_URL: 'postgres://user:100%@localhost/taktline' },
    ),
  ).toThrow('write "%" as "%25"');
});
