import type { Command } from 'commander';
import { formatTimestamp } from '../../database/dates';
import { OperatorError } from '../../OperatorError';
import { readJsonFile } from '../../region/readJsonFile';
import {
  PublicKeySetSchema,
  RevocationListSchema,
} from '../../tickets/inspectionSchemas';
import { verifyBarcode } from '../../tickets/verifyBarcode';
import type { CliContext } from '../CliContext';
import { parseInstantOption } from '../optionParsers';
import { formatFields } from './formatFields';

interface VerifyOptions {
  keys: string;
  revocations: string;
  time?: number;
}

export function addTicketCommands(program: Command, cli: CliContext): void {
  program
    .command('ticket')
    .description('inspect tickets')
    .command('verify')
    .description('verify a barcode offline; exit code 0 means that it is valid')
    .argument('<barcode>', 'the scanned text')
    .requiredOption('--keys <file>', 'a copy of /inspection/keys')
    .requiredOption('--revocations <file>', 'a copy of /inspection/revocations')
    .option(
      '--time <instant>',
      'the time of inspection (default: now)',
      parseInstantOption,
    )
    .action(async (barcode: string, options: VerifyOptions) => {
      const revocations = await readJsonFile(
        options.revocations,
        RevocationListSchema,
      );
      const { status, ticket } = await verifyBarcode(barcode.trim(), {
        publicKeySet: await readJsonFile(options.keys, PublicKeySetSchema),
        revokedTicketIds: revocations.ticketIds,
        nowMs: options.time ?? cli.clock.getTimeMs(),
      });
      if (ticket) {
        cli.printLine(
          formatFields([
            ['Status', status],
            ['Ticket', ticket.id],
            ['Holder', ticket.holderName],
            ['Kind', ticket.kind],
            ['Passenger', ticket.passenger],
            ['Zones', ticket.zones],
            ['Valid from', formatTimestamp(ticket.validFrom)],
            ['Valid to', formatTimestamp(ticket.validTo)],
            ['Issued', formatTimestamp(ticket.issuedAt)],
            ['Revocations', `as of ${revocations.generatedAt}`],
          ]),
        );
      }
      if (status !== 'valid') {
        throw new OperatorError(`Ticket rejected: ${status}`);
      }
    });
}
