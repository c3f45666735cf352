import type { Command } from 'commander';
import { OperatorError } from '../../OperatorError';
import { writeSalesReport } from '../../orders/report/writeSalesReport';
import { formatDecimalAmount } from '../../payments/money';
import type { CliContext } from '../CliContext';
import { parseDateOption } from '../optionParsers';
import { runWithDatabase } from '../runWithDatabase';
import { writeFileAtomically } from '../writeFileAtomically';

export function addReportCommands(program: Command, cli: CliContext): void {
  program
    .command('report')
    .description('export reports')
    .command('sales')
    .description(
      'write every sale and refund of a period as CSV, and print the totals',
    )
    .requiredOption(
      '--from <date>',
      "the first day, in the region's time zone",
      parseDateOption,
    )
    .requiredOption('--to <date>', 'the last day', parseDateOption)
    .requiredOption('--output <file>', 'the CSV file')
    .action((options: { from: string; to: string; output: string }) => {
      if (options.to < options.from) {
        throw new OperatorError(
          `--to ${options.to} is before --from ${options.from}`,
        );
      }
      return runWithDatabase(cli, async sequelize => {
        const totals = await writeSalesReport(sequelize, options, chunks =>
          writeFileAtomically(options.output, chunks),
        );
        cli.printLine(`Wrote ${options.output}.`);
        for (const [currency, { rowCount, grossCents, taxCents }] of totals) {
          cli.printLine(
            `${currency}: gross ${formatDecimalAmount(grossCents)}, tax ${formatDecimalAmount(taxCents)}, rows ${rowCount}`,
          );
        }
      });
    });
}
