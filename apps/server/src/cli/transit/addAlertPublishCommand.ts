import { randomBytes } from 'node:crypto';
import { formatInstant, LANGUAGES } from '@taktline/core';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { defineOperatorAlertModel } from '../../database/models/operatorAlertModel';
import { OperatorError } from '../../OperatorError';
import type { Translation } from '../../transit/alerts/AlertDefinition';
import type { CliContext } from '../CliContext';
import { parseInstantOption } from '../optionParsers';
import { runWithDatabase } from '../runWithDatabase';
import { resolveAlertTargets } from './resolveAlertTargets';

const MAX_HEADER_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 4000;

interface PublishOptions {
  line?: string[];
  stop?: string[];
  wholeNetwork?: boolean;
  from?: number;
  until?: number;
  closed?: boolean;
}

/** Adds `--NAME` and one `--NAME-LANGUAGE` per language. The returned function reads them. */
function addTextOptions(
  command: Command,
  name: string,
  maxLength: number,
): () => Translation[] {
  function addOption(
    flag: string,
    description: string,
  ): () => string | undefined {
    const option = new Option(`${flag} <text>`, description).argParser(text => {
      if (text.trim() === '' || text.length > maxLength) {
        throw new InvalidArgumentError(
          `Expected 1 to ${maxLength} characters.`,
        );
      }
      return text.trim();
    });
    command.addOption(option);
    return () => command.getOptionValue(option.attributeName());
  }
  const getDefaultText = addOption(
    `--${name}`,
    `the ${name} for every language without its own`,
  );
  const translations = LANGUAGES.map(language => ({
    language,
    getText: addOption(
      `--${name}-${language}`,
      `the ${name} in the language "${language}"`,
    ),
  }));
  return () =>
    translations.flatMap(({ language, getText }) => {
      const text = getText() ?? getDefaultText();
      return text ? { language, text } : [];
    });
}

export function addAlertPublishCommand(
  group: Command,
  context: CliContext,
): void {
  const command = group
    .command('publish')
    .description('publish an alert and print its id');
  const getHeaders = addTextOptions(command, 'header', MAX_HEADER_LENGTH);
  const getDescriptions = addTextOptions(
    command,
    'description',
    MAX_DESCRIPTION_LENGTH,
  );
  command
    .option('--line <lines...>', 'affected lines, by route_id or name')
    .option(
      '--stop <stops...>',
      'affected stations, by stop_id or name; with --line, only those lines there',
    )
    .addOption(
      new Option('--whole-network', 'every line is affected').conflicts([
        'line',
        'stop',
      ]),
    )
    .option('--from <instant>', 'the start (default: now)', parseInstantOption)
    .option(
      '--until <instant>',
      'the end (default: until "alert end")',
      parseInstantOption,
    )
    .option(
      '--closed',
      'no service: journeys avoid the affected lines and stations',
    )
    .action(async (options: PublishOptions) => {
      const nowMs = context.clock.getTimeMs();
      const {
        line = [],
        stop = [],
        from = nowMs,
        until,
        closed = false,
      } = options;
      if (getHeaders().length === 0) {
        throw new OperatorError('--header is required');
      }
      if (line.length + stop.length === 0 && !options.wholeNetwork) {
        throw new OperatorError(
          'One of --line, --stop and --whole-network is required',
        );
      }
      if (until !== undefined && until <= Math.max(from, nowMs)) {
        throw new OperatorError(
          `--until must be later than ${formatInstant(Math.max(from, nowMs))}`,
        );
      }
      await runWithDatabase(context, async sequelize => {
        const { id } = await defineOperatorAlertModel(sequelize).create({
          id: `operator-${randomBytes(4).toString('hex')}`,
          headers: getHeaders(),
          descriptions: getDescriptions(),
          ...(await resolveAlertTargets(sequelize, line, stop)),
          isNoService: closed,
          startsAt: new Date(from),
          endsAt: until === undefined ? null : new Date(until),
          withdrawnAt: null,
        });
        context.printLine(id);
      });
    });
}
