import type { Transaction } from 'sequelize';
import type { DatabaseContext } from '../../database/createDatabaseContext';

export async function revokeOrderTickets(
  { getNow, models }: DatabaseContext,
  orderId: string,
  transaction: Transaction,
): Promise<void> {
  await models.Ticket.update(
    { revokedAt: getNow() },
    { where: { orderId, revokedAt: null }, transaction },
  );
}
