import type { Transaction } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import type { UserRow } from '../database/models/accountModels';
import { createTicketingError } from '../http/createTicketingError';

/**
 * Serializes a user's checkouts and account deletion. The lock level admits
 * foreign key checks, which a transaction makes while it holds an order's lock.
 */
export async function lockUser(
  { models }: DatabaseContext,
  userId: string,
  transaction: Transaction,
): Promise<UserRow> {
  const user = await models.User.findByPk(userId, {
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
  if (!user) {
    throw createTicketingError('unauthorized', 'The account was deleted');
  }
  return user;
}
