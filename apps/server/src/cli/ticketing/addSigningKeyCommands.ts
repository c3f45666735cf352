import { HOUR_MS } from '@taktline/core';
import { Option, type Command } from 'commander';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import { addMilliseconds, formatTimestamp } from '../../database/dates';
import { parseSettings } from '../../settings/parseSettings';
import { TICKETING_SETTINGS } from '../../settings/ticketingSettings';
import {
  addSigningKey,
  createFirstSigningKey,
  createSigningKeyLoader,
  getActiveKeyRow,
} from '../../tickets/signingKeys';
import { withdrawSigningKey } from '../../tickets/withdrawSigningKey';
import type { CliContext } from '../CliContext';
import { createIntegerParser } from '../optionParsers';
import { runWithModels } from './runWithModels';

/** Gives offline scanners time to fetch the new public key. */
const DEFAULT_DELAY_HOURS = 48;
const KEY_STATUSES = ['retired', 'active', 'scheduled'];

export function addSigningKeyCommands(program: Command, cli: CliContext): void {
  function runWithSecret(
    runCommand: (context: DatabaseContext, secret: string) => Promise<void>,
  ): Promise<void> {
    const { SERVER_SECRET } = TICKETING_SETTINGS;
    const secret = parseSettings(
      { SERVER_SECRET },
      cli.environment,
    ).SERVER_SECRET;
    return runWithModels(cli, async context => {
      await createFirstSigningKey(context, secret);
      await runCommand(context, secret);
    });
  }

  const group = program
    .command('signing-key')
    .description('manage the keys that sign ticket barcodes');
  group
    .command('list')
    .description('print id, status and activation time of every key')
    .action(() =>
      runWithSecret(async context => {
        const activeKey = await getActiveKeyRow(context, null);
        const keys = await context.models.SigningKey.findAll({
          order: ['sequenceNumber'],
        });
        for (const { id, sequenceNumber, createdAt, activatesAt } of keys) {
          const status =
            KEY_STATUSES[
              1 + Math.sign(sequenceNumber - activeKey.sequenceNumber)
            ];
          const start = activatesAt > createdAt ? activatesAt : createdAt;
          cli.printLine([id, status, formatTimestamp(start)].join('\t'));
        }
      }),
    );
  group
    .command('rotate')
    .description(
      'publish a new key and schedule its use; issued tickets stay valid',
    )
    .option(
      '--delay-hours <hours>',
      'the time until the key signs',
      createIntegerParser(0, 720),
      DEFAULT_DELAY_HOURS,
    )
    .addOption(
      new Option(
        '--new-secret',
        'SERVER_SECRET has changed; the key signs at once',
      ).conflicts('delayHours'),
    )
    .action((options: { delayHours: number; newSecret?: boolean }) =>
      runWithSecret(async (context, secret) => {
        if (!options.newSecret) {
          // A key encrypted with a mistyped secret would stop all sales.
          await createSigningKeyLoader(context, secret)(null);
        }
        const delayMs = options.newSecret ? 0 : options.delayHours * HOUR_MS;
        const activatesAt = addMilliseconds(context.getNow(), delayMs);
        const { id } = await addSigningKey(context, secret, activatesAt);
        cli.printLine(
          `Key ${id} is published and signs from ${formatTimestamp(activatesAt)}.`,
        );
      }),
    );
  group
    .command('withdraw')
    .description(
      'unpublish a compromised key and sign its unexpired tickets again',
    )
    .argument('<id>', 'the key id')
    .action((keyId: string) =>
      runWithSecret(async (context, secret) => {
        const ticketCount = await withdrawSigningKey(context, secret, keyId);
        cli.printLine(
          `Key ${keyId} is withdrawn. Tickets signed again: ${ticketCount}.`,
        );
      }),
    );
}
