import { getTicketState } from '@taktline/core';
import { compactVerify, createLocalJWKSet, errors } from 'jose';
import * as v from 'valibot';
import { formatTimestamp } from '../database/dates';
import {
  BARCODE_ALGORITHM,
  BarcodeTicketSchema,
  type BarcodeTicket,
} from './barcode';
import type { PublicKeySet } from './inspectionSchemas';

const STATUS_BY_TICKET_STATE = {
  upcoming: 'not_yet_valid',
  valid: 'valid',
  expired: 'expired',
} as const;

interface BarcodeVerification {
  status:
    | 'valid'
    | 'malformed'
    | 'unknown_key'
    | 'invalid_signature'
    | 'unsupported_format'
    | 'revoked'
    | 'not_yet_valid'
    | 'expired';
  /** Present once the signature and the format are confirmed. */
  ticket?: BarcodeTicket;
}

interface InspectionData {
  publicKeySet: PublicKeySet;
  revokedTicketIds: readonly string[];
  nowMs: number;
}

/** The last character's four padding bits must be zero, or 16 spellings of a signature would verify. */
const COMPACT_JWS_PATTERN = /^[\w-]{1,200}\.[\w-]{1,2000}\.[\w-]{85}[AQgw]$/;

function getRejectionStatus(error: unknown): BarcodeVerification['status'] {
  if (error instanceof errors.JWKSNoMatchingKey) {
    return 'unknown_key';
  }
  return error instanceof errors.JWSSignatureVerificationFailed
    ? 'invalid_signature'
    : 'malformed';
}

/** Needs no network or database, and returns a status for any `barcode`. */
export async function verifyBarcode(
  barcode: string,
  { publicKeySet, revokedTicketIds, nowMs }: InspectionData,
): Promise<BarcodeVerification> {
  if (!COMPACT_JWS_PATTERN.test(barcode)) {
    return { status: 'malformed' };
  }
  let payload: Uint8Array;
  try {
    ({ payload } = await compactVerify(
      barcode,
      createLocalJWKSet(publicKeySet),
      {
        algorithms: [BARCODE_ALGORITHM],
      },
    ));
  } catch (error) {
    return { status: getRejectionStatus(error) };
  }
  const claims = v.safeParse(
    BarcodeTicketSchema,
    new TextDecoder().decode(payload),
  );
  if (!claims.success) {
    return { status: 'unsupported_format' };
  }
  const ticket = claims.output;
  if (revokedTicketIds.includes(ticket.id)) {
    return { status: 'revoked', ticket };
  }
  const period = {
    validFrom: formatTimestamp(ticket.validFrom),
    validTo: formatTimestamp(ticket.validTo),
  };
  const state = getTicketState({ ...period, revokedAt: null }, nowMs);
  return { status: STATUS_BY_TICKET_STATE[state], ticket };
}
