import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  EmailSchema,
  HolderNameSchema,
  matchPaymentRedirect,
  normalizeVoucherCode,
  SignInCodeSchema,
} from '..';

test.each([
  ['李明', '李明'],
  ['  Zoe\u0308 \u00a0 O’Neill\n', 'Zoë O’Neill'],
  ['\u202aعلی\u200cرضا\u202c', 'علی\u200cرضا'],
  ['𠮷'.repeat(60), '𠮷'.repeat(60)],
])('the name %j is stored as %j', (input, expected) => {
  expect(v.parse(HolderNameSchema, input)).toBe(expected);
});

test.each([
  ' A ',
  '𠮷',
  'a'.repeat(61),
  'A\u0000B',
  'A\ud800B',
  '\u200b\u200b',
])('the name %j is rejected', name => {
  expect(v.is(HolderNameSchema, name)).toBe(false);
});

test.each([
  'rider@example',
  'rider',
  'a@example.org, b@example.org',
  'a@example.org\r\nBcc: b@example.org',
])('the address %j is rejected', email => {
  expect(v.is(EmailSchema, email)).toBe(false);
});

test('pasted addresses and codes may hold invisible characters and typographic dashes', () => {
  expect(v.parse(EmailSchema, '\u202arider@example.org\u202c ')).toBe(
    'rider@example.org',
  );
  expect(v.parse(SignInCodeSchema, '\u202d012\u2013345\u202c')).toBe('012345');
  expect(normalizeVoucherCode('\u200eab\u2060c\u2013d')).toBe('ABCD');
});

test('a sign-in code may have separators and full-width digits', () => {
  expect(v.parse(SignInCodeSchema, '０１２-345 ')).toBe('012345');
  expect(v.is(SignInCodeSchema, '12345')).toBe(false);
});

test.each([
  ['https://api.example.org/v1/payments/42/return?token=A', 'return'],
  ['https://api.example.org/payments/42/cancel', 'cancel'],
  ['https://api.example.org/payments/43/return', null],
  ['https://paypal.example/checkout?next=/payments/42/return', null],
])('%s matches the redirect %s', (url, expected) => {
  expect(matchPaymentRedirect(url, '42')).toBe(expected);
});
