import { createLogger } from '../../createLogger';
import {
  createDatabaseContext,
  type DatabaseContext,
} from '../../database/createDatabaseContext';
import type { CliContext } from '../CliContext';
import { runWithDatabase } from '../runWithDatabase';

export function runWithModels(
  cli: CliContext,
  runCommand: (context: DatabaseContext) => Promise<void>,
): Promise<void> {
  const logger = createLogger('warn', {
    write: line => cli.printProgress(line.trimEnd()),
  });
  return runWithDatabase(cli, sequelize =>
    runCommand(createDatabaseContext({ clock: cli.clock, logger, sequelize })),
  );
}
