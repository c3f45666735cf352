import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@taktline/core';
import { Op, type Transaction } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { addMilliseconds } from '../database/dates';
import type { SessionRow } from '../database/models/accountModels';
import { hashText } from '../hashes';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** Keeps most authenticated requests free of writes. */
const MIN_EXTENSION_MS = HOUR_MS;

/** Returns the bearer token, which is not stored. */
export async function createSession(
  { getNow, models }: DatabaseContext,
  userId: string,
  transaction: Transaction,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = addMilliseconds(getNow(), IDLE_TIMEOUT_MS);
  await models.Session.create(
    { tokenHash: hashText(token), userId, expiresAt },
    { transaction },
  );
  return token;
}

/** Returns the token's session with its user, and extends its expiry. */
export async function resumeSession(
  { getNow, models }: DatabaseContext,
  token: string,
): Promise<SessionRow | null> {
  const now = getNow();
  const session = await models.Session.findOne({
    where: { tokenHash: hashText(token), expiresAt: { [Op.gt]: now } },
    include: models.User,
  });
  const expiresAt = addMilliseconds(now, IDLE_TIMEOUT_MS);
  if (
    session &&
    expiresAt > addMilliseconds(session.expiresAt, MIN_EXTENSION_MS)
  ) {
    await session.update({ expiresAt });
  }
  return session;
}
