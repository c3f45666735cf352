import type { KeyObject } from 'node:crypto';
import {
  IntegerSchema,
  PassengerSchema,
  ProductKindSchema,
  SECOND_MS,
  ZoneCountSchema,
} from '@taktline/core';
import { CompactSign } from 'jose';
import * as v from 'valibot';
import type { TicketRow } from '../database/models/ticketModel';

const BARCODE_FORMAT_VERSION = 1;
export const BARCODE_ALGORITHM = 'EdDSA';

export interface SigningKey {
  id: string;
  privateKey: KeyObject;
}

export type BarcodeTicket = Pick<
  TicketRow,
  | 'id'
  | 'kind'
  | 'passenger'
  | 'holderName'
  | 'zones'
  | 'validFrom'
  | 'validTo'
  | 'issuedAt'
>;

const EpochSecondsSchema = v.pipe(
  IntegerSchema,
  v.transform(seconds => new Date(seconds * SECOND_MS)),
  v.date(),
);

/** Names are short because every character enlarges the Aztec symbol. */
const ClaimsSchema = v.object({
  v: v.literal(BARCODE_FORMAT_VERSION),
  jti: v.string(),
  k: ProductKindSchema,
  p: PassengerSchema,
  h: v.string(),
  z: ZoneCountSchema,
  nbf: EpochSecondsSchema,
  exp: EpochSecondsSchema,
  iat: EpochSecondsSchema,
});

export const BarcodeTicketSchema = v.pipe(
  v.string(),
  v.parseJson(),
  ClaimsSchema,
  v.transform((claims): BarcodeTicket => ({
    id: claims.jti,
    kind: claims.k,
    passenger: claims.p,
    holderName: claims.h,
    zones: claims.z,
    validFrom: claims.nbf,
    validTo: claims.exp,
    issuedAt: claims.iat,
  })),
);

function convertToEpochSeconds(date: Date): number {
  return Math.floor(date.getTime() / SECOND_MS);
}

/** Returns the ticket's `barcodePayload`, a compact JWS, and `signingKeyId`. */
export async function signBarcode(ticket: BarcodeTicket, key: SigningKey) {
  const claims: v.InferInput<typeof ClaimsSchema> = {
    v: BARCODE_FORMAT_VERSION,
    jti: ticket.id,
    k: ticket.kind,
    p: ticket.passenger,
    h: ticket.holderName,
    z: ticket.zones,
    nbf: convertToEpochSeconds(ticket.validFrom),
    exp: convertToEpochSeconds(ticket.validTo),
    iat: convertToEpochSeconds(ticket.issuedAt),
  };
  const barcodePayload = await new CompactSign(
    Buffer.from(JSON.stringify(claims)),
  )
    .setProtectedHeader({ alg: BARCODE_ALGORITHM, kid: key.id })
    .sign(key.privateKey);
  return { barcodePayload, signingKeyId: key.id };
}
