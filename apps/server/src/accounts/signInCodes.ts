import { randomInt } from 'node:crypto';
import {
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
} from '@taktline/core';
import { Op, type Transaction } from 'sequelize';
import { addMilliseconds } from '../database/dates';
import { hashWithSecret } from '../hashes';
import type { AccountContext } from './AccountContext';

const MAX_ATTEMPT_COUNT = 5;

/** Replaces the address's earlier code. */
export async function createSignInCode(
  { getNow, models, settings }: AccountContext,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await models.SignInCode.upsert({
    emailHash: hashWithSecret(settings.SERVER_SECRET, email),
    codeHash: hashWithSecret(settings.SERVER_SECRET, `${code} ${email}`),
    attemptCount: 0,
    expiresAt: addMilliseconds(
      getNow(),
      SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS,
    ),
  });
  return code;
}

export async function deleteSignInCode(
  { models, settings }: AccountContext,
  email: string,
): Promise<void> {
  const emailHash = hashWithSecret(settings.SERVER_SECRET, email);
  await models.SignInCode.destroy({ where: { emailHash } });
}

/** Returns whether `code` was valid. The caller commits either way, so that a wrong attempt counts. */
export async function consumeSignInCode(
  { getNow, models, settings }: AccountContext,
  { email, code }: { email: string; code: string },
  transaction: Transaction,
): Promise<boolean> {
  const storedCode = await models.SignInCode.findOne({
    where: {
      emailHash: hashWithSecret(settings.SERVER_SECRET, email),
      attemptCount: { [Op.lt]: MAX_ATTEMPT_COUNT },
      expiresAt: { [Op.gt]: getNow() },
    },
    lock: true,
    transaction,
  });
  const codeHash = hashWithSecret(settings.SERVER_SECRET, `${code} ${email}`);
  if (storedCode?.codeHash !== codeHash) {
    await storedCode?.increment('attemptCount', { transaction });
    return false;
  }
  await storedCode.destroy({ transaction });
  return true;
}
