import type { Command } from 'commander';
import { formatTimestamp } from '../../database/dates';
import {
  defineOperatorAlertModel,
  getUnendedCondition,
  type OperatorAlertRow,
} from '../../database/models/operatorAlertModel';
import { OperatorError } from '../../OperatorError';
import type { CliContext } from '../CliContext';
import { runWithDatabase } from '../runWithDatabase';
import { addAlertPublishCommand } from './addAlertPublishCommand';

function getAlertStatus(
  { startsAt, endsAt, withdrawnAt }: OperatorAlertRow,
  now: Date,
): string {
  if (withdrawnAt || (endsAt && endsAt <= now)) {
    return 'ended';
  }
  return startsAt > now ? 'upcoming' : 'current';
}

function formatAlertRow(row: OperatorAlertRow, now: Date): string {
  const targets = [
    ...row.lineIds.map(id => `line ${id}`),
    ...row.stopIds.map(id => `stop ${id}`),
  ];
  return [
    row.id,
    getAlertStatus(row, now),
    formatTimestamp(row.startsAt),
    formatTimestamp(row.withdrawnAt ?? row.endsAt) ?? 'open',
    `${row.isNoService ? 'closed: ' : ''}${targets.join(', ') || 'whole network'}`,
    row.headers[0].text,
  ].join('\t');
}

export function addAlertCommands(program: Command, context: CliContext): void {
  const getNow = () => new Date(context.clock.getTimeMs());
  const group = program
    .command('alert')
    .description('publish, list and end alerts');
  addAlertPublishCommand(group, context);
  group
    .command('list')
    .description(
      'print id, status, period, scope and header of the published alerts',
    )
    .option('--all', 'include alerts that have ended')
    .action(({ all }: { all?: boolean }) =>
      runWithDatabase(context, async sequelize => {
        const rows = await defineOperatorAlertModel(sequelize).findAll({
          where: all ? {} : getUnendedCondition(getNow()),
          order: ['startsAt', 'id'],
        });
        context.printLine(
          rows.map(row => formatAlertRow(row, getNow())).join('\n') ||
            'No alert is published.',
        );
      }),
    );
  group
    .command('end')
    .description('end a current alert or withdraw an upcoming one')
    .argument('<id>', 'id from "alert publish" or "alert list"')
    .action((id: string) =>
      runWithDatabase(context, async sequelize => {
        const [rowCount] = await defineOperatorAlertModel(sequelize).update(
          { withdrawnAt: getNow() },
          { where: { id, ...getUnendedCondition(getNow()) } },
        );
        if (rowCount === 0) {
          throw new OperatorError(`Alert ${id} is unknown or has ended`);
        }
        context.printLine(`Alert ${id} has ended.`);
      }),
    );
}
