import { InstantSchema } from '@taktline/core';
import * as v from 'valibot';

/** A JSON Web Key Set (RFC 7517) of Ed25519 keys (RFC 8037). */
export const PublicKeySetSchema = v.object({
  keys: v.array(
    v.object({
      kty: v.literal('OKP'),
      crv: v.literal('Ed25519'),
      alg: v.literal('EdDSA'),
      use: v.literal('sig'),
      kid: v.string(),
      x: v.pipe(
        v.string(),
        v.regex(/^[\w-]{43}$/, 'Expected 32 bytes in base64url'),
      ),
    }),
  ),
});
export type PublicKeySet = v.InferOutput<typeof PublicKeySetSchema>;

export const RevocationListSchema = v.object({
  generatedAt: InstantSchema,
  ticketIds: v.array(v.string()),
});
