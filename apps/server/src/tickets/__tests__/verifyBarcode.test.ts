import { generateKeyPairSync } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { CompactSign } from 'jose';
import { expect, test } from 'vitest';
import { signBarcode } from '../barcode';
import { verifyBarcode } from '../verifyBarcode';

const { privateKey, publicKey } = generateKeyPairSync('ed25519');
const KEY = { id: 'key-1', privateKey };
const TICKET = {
  id: '0b0e7c1e-52d4-4b6a-9d57-3f2f6f1c8a90',
  kind: 'single',
  passenger: 'adult',
  holderName: '𠮷'.repeat(60),
  zones: 2,
  validFrom: new Date('2027-01-11T08:00:00Z'),
  validTo: new Date('2027-01-11T09:30:00Z'),
  issuedAt: new Date('2027-01-11T07:00:00Z'),
};
const INSPECTION = {
  publicKeySet: {
    keys: [{ ...publicKey.export({ format: 'jwk' }), kid: KEY.id }],
  },
  revokedTicketIds: [],
  nowMs: TICKET.validFrom.getTime(),
};
const { barcodePayload: BARCODE } = await signBarcode(TICKET, KEY);
const getStatus = async (barcode, changes = {}) =>
  (await verifyBarcode(barcode, { ...INSPECTION, ...changes })).status;
const encodePart = text => Buffer.from(text).toString('base64url');

test('a barcode carries the ticket, with a 60-character non-Latin name', async () => {
  expect(await verifyBarcode(BARCODE, INSPECTION)).toEqual({
    status: 'valid',
    ticket: TICKET,
  });
});

test.each([
  ['valid', { nowMs: TICKET.validTo.getTime() }],
  ['expired', { nowMs: TICKET.validTo.getTime() + 1000 }],
  ['not_yet_valid', { nowMs: TICKET.validFrom.getTime() - 1000 }],
  ['revoked', { revokedTicketIds: [TICKET.id] }],
  [
    'unknown_key',
    {
      publicKeySet: {
        keys: [{ ...INSPECTION.publicKeySet.keys[0], kid: 'key-2' }],
      },
    },
  ],
])('the status %s has its own cause', async (status, changes) => {
  expect(await getStatus(BARCODE, changes)).toBe(status);
});

test('a changed byte of the claims invalidates the signature', async () => {
  const [header, payload, signature] = BARCODE.split('.');
  const claims = Buffer.from(payload, 'base64url')
    .toString()
    .replace('"z":2', '"z":6');
  expect(
    await getStatus([header, encodePart(claims), signature].join('.')),
  ).toBe('invalid_signature');
});

test('a signed barcode of another format version is unsupported', async () => {
  const claims = Buffer.from(BARCODE.split('.')[1], 'base64url')
    .toString()
    .replace('"v":1', '"v":2');
  const barcode = await new CompactSign(Buffer.from(claims))
    .setProtectedHeader({ alg: 'EdDSA', kid: KEY.id })
    .sign(privateKey);
  expect(await getStatus(barcode)).toBe('unsupported_format');
});

test('no edit of a barcode, replaced header or random text verifies or throws', async () => {
  const editedBarcodes = fc
    .tuple(
      fc.nat(BARCODE.length),
      fc.nat(3),
      fc.oneof(fc.stringMatching(/^[\w-]$/), fc.string({ unit: 'binary' })),
    )
    .map(
      ([index, length, text]) =>
        BARCODE.slice(0, index) + text + BARCODE.slice(index + length),
    );
  const replacedHeaders = fc
    .record(
      {
        alg: fc.constantFrom('EdDSA', 'Ed25519', 'none', 'HS256'),
        kid: fc.oneof(fc.constant(KEY.id), fc.jsonValue()),
        crit: fc.jsonValue(),
        b64: fc.boolean(),
      },
      { requiredKeys: [] },
    )
    .map(header =>
      BARCODE.replace(/^[^.]+/, encodePart(JSON.stringify(header))),
    );
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(editedBarcodes, replacedHeaders, fc.string()),
      async barcode => {
        fc.pre(barcode !== BARCODE);
        expect(['malformed', 'unknown_key', 'invalid_signature']).toContain(
          await getStatus(barcode),
        );
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('the documented test vector verifies and matches what the server signs', async () => {
  const page = await readFile(
    new URL('../../../../../docs/inspection.md', import.meta.url),
    'utf8',
  );
  const section = page.slice(page.indexOf('## Test vector'));
  const [keysJson, claimsJson, barcode] = [
    ...section.matchAll(/```\w+\n(.*?)\n```/gs),
  ].map(match => match[1]);
  const { status, ticket } = await verifyBarcode(barcode, {
    ...INSPECTION,
    publicKeySet: JSON.parse(keysJson),
  });
  expect(status).toBe('valid');
  const [header, payload] = barcode.split('.');
  expect(encodePart(JSON.stringify(JSON.parse(claimsJson)))).toBe(payload);
  const { barcodePayload } = await signBarcode(ticket, {
    id: JSON.parse(keysJson).keys[0].kid,
    privateKey,
  });
  expect(barcodePayload).toContain(`${header}.${payload}.`);
});
