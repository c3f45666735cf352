import { Op } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { OperatorError } from '../OperatorError';
import { signBarcode } from './barcode';
import { createSigningKeyLoader } from './signingKeys';

/** Signs the key's unexpired tickets with the active key, deletes it, and returns the ticket count. */
export function withdrawSigningKey(
  context: DatabaseContext,
  secret: string,
  keyId: string,
): Promise<number> {
  const { getNow, models, sequelize } = context;
  return sequelize.transaction(async transaction => {
    // The lock makes a concurrent purchase that still signs with this key fail and retry.
    const key = await models.SigningKey.findByPk(keyId, {
      lock: true,
      rejectOnEmpty: new OperatorError(`Signing key "${keyId}" does not exist`),
      transaction,
    });
    const activeKey = await createSigningKeyLoader(
      context,
      secret,
    )(transaction);
    if (activeKey.id === keyId) {
      throw new OperatorError(
        `Signing key ${keyId} is active; run "signing-key rotate --delay-hours 0" first`,
      );
    }
    const tickets = await models.Ticket.findAll({
      where: { signingKeyId: keyId, validTo: { [Op.gte]: getNow() } },
      transaction,
    });
    for (const ticket of tickets) {
      await ticket.update(await signBarcode(ticket, activeKey), {
        transaction,
      });
    }
    await key.destroy({ transaction });
    return tickets.length;
  });
}
