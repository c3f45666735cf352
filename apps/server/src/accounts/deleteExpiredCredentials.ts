import { Op } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';

export async function deleteExpiredCredentials({
  getNow,
  models,
}: DatabaseContext): Promise<void> {
  const where = { expiresAt: { [Op.lte]: getNow() } };
  await models.Session.destroy({ where });
  await models.SignInCode.destroy({ where });
}
