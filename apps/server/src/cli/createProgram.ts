import { Command } from 'commander';
import type { CliContext } from './CliContext';
import { runWithDatabase } from './runWithDatabase';
import { addAlertCommands } from './transit/addAlertCommands';
import { addRegionCommands } from './transit/addRegionCommands';
import { addTimetableCommands } from './transit/addTimetableCommands';
import { addOrderCommands } from './ticketing/addOrderCommands';
import { addReportCommands } from './ticketing/addReportCommands';
import { addSigningKeyCommands } from './ticketing/addSigningKeyCommands';
import { addTicketCommands } from './ticketing/addTicketCommands';
import { addVoucherCommands } from './ticketing/addVoucherCommands';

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
  addAlertCommands(program, context);
  addVoucherCommands(program, context);
  addOrderCommands(program, context);
  addReportCommands(program, context);
  addSigningKeyCommands(program, context);
  addTicketCommands(program, context);
  return program;
}
