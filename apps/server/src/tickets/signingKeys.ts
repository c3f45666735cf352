import {
  createPrivateKey,
  generateKeyPairSync,
  randomBytes,
} from 'node:crypto';
import { Op, type Transaction } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import type { SigningKeyRow } from '../database/models/signingKeyModel';
import { OperatorError } from '../OperatorError';
import type { SigningKey } from './barcode';
import type { PublicKeySet } from './inspectionSchemas';

const KEY_ID_BYTES = 4;

function generateKeyColumns(secret: string) {
  const { privateKey, publicKey } = generateKeyPairSync('ed25519');
  return {
    id: randomBytes(KEY_ID_BYTES).toString('hex'),
    publicKey: String(publicKey.export({ format: 'jwk' }).x),
    encryptedPrivateKey: String(
      privateKey.export({
        type: 'pkcs8',
        format: 'pem',
        cipher: 'aes-256-cbc',
        passphrase: secret,
      }),
    ),
  };
}

/** The unique sequence number lets only one of several starting instances insert it. */
export async function createFirstSigningKey(
  { getNow, models }: DatabaseContext,
  secret: string,
): Promise<void> {
  if ((await models.SigningKey.count()) === 0) {
    const key = {
      ...generateKeyColumns(secret),
      sequenceNumber: 1,
      createdAt: getNow(),
      activatesAt: new Date(0),
    };
    await models.SigningKey.bulkCreate([key], { ignoreDuplicates: true });
  }
}

/** The key is published at once. Every instance signs with it from `activatesAt`. */
export async function addSigningKey(
  { getNow, models }: DatabaseContext,
  secret: string,
  activatesAt: Date,
): Promise<SigningKeyRow> {
  const lastSequenceNumber = await models.SigningKey.max('sequenceNumber');
  return models.SigningKey.create({
    ...generateKeyColumns(secret),
    sequenceNumber: Number(lastSequenceNumber) + 1,
    createdAt: getNow(),
    activatesAt,
  });
}

/** The newest key whose activation time has passed. */
export function getActiveKeyRow(
  { getNow, models }: DatabaseContext,
  transaction: Transaction | null,
): Promise<SigningKeyRow> {
  return models.SigningKey.findOne({
    where: { activatesAt: { [Op.lte]: getNow() } },
    order: [['sequenceNumber', 'DESC']],
    rejectOnEmpty: true,
    transaction,
  });
}

function decryptSigningKey(row: SigningKeyRow, passphrase: string): SigningKey {
  try {
    const key = row.encryptedPrivateKey;
    return { id: row.id, privateKey: createPrivateKey({ key, passphrase }) };
  } catch {
    throw new OperatorError(
      `SERVER_SECRET does not decrypt signing key ${row.id}. Restore the original value, ` +
        'or run "signing-key rotate --new-secret" if it is lost.',
    );
  }
}

export type SigningKeyLoader = (
  transaction: Transaction | null,
) => Promise<SigningKey>;

/** Reads the active key on every call, so a rotation needs no restart. Only decryption is cached. */
export function createSigningKeyLoader(
  context: DatabaseContext,
  secret: string,
): SigningKeyLoader {
  let signingKey: SigningKey | undefined;
  return async transaction => {
    const row = await getActiveKeyRow(context, transaction);
    if (signingKey?.id !== row.id) {
      signingKey = decryptSigningKey(row, secret);
    }
    return signingKey;
  };
}

export async function getPublicKeySet({
  models,
}: DatabaseContext): Promise<PublicKeySet> {
  const rows = await models.SigningKey.findAll({ order: ['sequenceNumber'] });
  return {
    keys: rows.map(row => ({
      kty: 'OKP',
      crv: 'Ed25519',
      alg: 'EdDSA',
      use: 'sig',
      kid: row.id,
      x: row.publicKey,
    })),
  };
}
