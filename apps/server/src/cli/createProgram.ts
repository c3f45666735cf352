import { Command } from 'commander';
import type { CliContext } from './CliContext';
import { runWithDatabase } from './runWithDatabase';
import { addRegionCommands } from './transit/addRegionCommands';
import { addTimetableCommands } from './transit/addTimetableCommands';

export function createProgram(context: CliContext): Command {
  const program = new Command('taktline')
    .description(
      'Operator commands. Exit code 0 means success and 1 means failure.',
    )
    .showHelpAfterError();
  program
    .command('migrate')
    .description('apply pending database migrations')
    .action(() =>
      runWithDatabase(context, async () =>
        context.printLine('The database is up to date.'),
      ),
    );
  addRegionCommands(program, context);
  addTimetableCommands(program, context);
  return program;
}
