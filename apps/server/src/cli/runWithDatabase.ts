import type { Sequelize } from 'sequelize';
import { connectDatabase } from '../database/connectDatabase';
import { parseSettings } from '../settings/parseSettings';
import { SERVER_SETTINGS } from '../settings/serverSettings';
import type { CliContext } from './CliContext';

export async function runWithDatabase(
  context: CliContext,
  runCommand: (sequelize: Sequelize) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = SERVER_SETTINGS;
  const settings = parseSettings({ DATABASE_URL }, context.environment);
  const sequelize = await connectDatabase(settings.DATABASE_URL);
  try {
    await runCommand(sequelize);
  } finally {
    await sequelize.close();
  }
}
