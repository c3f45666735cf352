import { DAY_MS, normalizeVoucherCode } from '@taktline/core';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { UniqueConstraintError } from 'sequelize';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import { formatTimestamp } from '../../database/dates';
import { OperatorError } from '../../OperatorError';
import { generateVoucherCode } from '../../shop/generateVoucherCode';
import { getVoucherStatus } from '../../shop/getVoucherStatus';
import type { CliContext } from '../CliContext';
import { createIntegerParser, parseInstantOption } from '../optionParsers';
import { runWithModels } from './runWithModels';

const DEFAULT_VALIDITY_DAYS = 365;

interface CreateOptions {
  amountCents?: number;
  percent?: number;
  code?: string;
  count?: number;
  expires?: number;
}

function parseCodeOption(text: string): string {
  const code = normalizeVoucherCode(text);
  if (!/^[A-Z0-9]{6,32}$/.test(code)) {
    throw new InvalidArgumentError('Expected 6 to 32 of A-Z and 0-9.');
  }
  return code;
}

async function createVouchers(
  { getNow, models }: DatabaseContext,
  { amountCents, percent, code, count = 1, expires }: CreateOptions,
): Promise<string[]> {
  const value = amountCents ?? percent;
  if (value === undefined) {
    throw new OperatorError('Either --amount-cents or --percent is required');
  }
  const createdAt = getNow();
  const expiresAt = new Date(
    expires ?? createdAt.getTime() + DEFAULT_VALIDITY_DAYS * DAY_MS,
  );
  if (expiresAt <= createdAt) {
    throw new OperatorError(
      `--expires ${formatTimestamp(expiresAt)} has passed`,
    );
  }
  const type = amountCents === undefined ? 'percent' : 'amount';
  const codes = Array.from(
    { length: count },
    () => code ?? generateVoucherCode(),
  );
  await models.Voucher.bulkCreate(
    codes.map(entry => ({ code: entry, type, value, createdAt, expiresAt })),
  ).catch(error => {
    throw error instanceof UniqueConstraintError
      ? new OperatorError(`Voucher ${error.fields.code} already exists`)
      : error;
  });
  return codes;
}

async function revokeVoucher(
  { getNow, models }: DatabaseContext,
  code: string,
) {
  const [rowCount] = await models.Voucher.update(
    { revokedAt: getNow() },
    { where: { code, redeemedAt: null } },
  );
  if (rowCount === 0) {
    throw new OperatorError(`Voucher ${code} is unknown or already redeemed`);
  }
}

export function addVoucherCommands(program: Command, cli: CliContext): void {
  const group = program.command('voucher').description('manage vouchers');
  group
    .command('create')
    .description('create single-use vouchers and print their codes')
    .addOption(
      new Option('--amount-cents <cents>', 'a fixed discount')
        .argParser(createIntegerParser(1, 1_000_000))
        .conflicts('percent'),
    )
    .option(
      '--percent <percent>',
      'a discount on the subtotal',
      createIntegerParser(1, 100),
    )
    .addOption(
      new Option('--code <code>', 'the code (default: random)')
        .argParser(parseCodeOption)
        .conflicts('count'),
    )
    .option(
      '--count <count>',
      'the number of vouchers (default: 1)',
      createIntegerParser(1, 10_000),
    )
    .option(
      '--expires <instant>',
      `the expiry (default: in ${DEFAULT_VALIDITY_DAYS} days)`,
      parseInstantOption,
    )
    .action((options: CreateOptions) =>
      runWithModels(cli, async context =>
        cli.printLine((await createVouchers(context, options)).join('\n')),
      ),
    );
  group
    .command('list')
    .description('print code, value, status and expiry of every voucher')
    .action(() =>
      runWithModels(cli, async ({ getNow, models }) => {
        const vouchers = await models.Voucher.findAll({
          order: ['createdAt', 'code'],
        });
        for (const voucher of vouchers) {
          const { code, expiresAt, type, value } = voucher;
          const discount = type === 'amount' ? `${value} cents` : `${value}%`;
          const status = getVoucherStatus(voucher, getNow());
          cli.printLine(
            [code, discount, status, formatTimestamp(expiresAt)].join('\t'),
          );
        }
      }),
    );
  group
    .command('revoke')
    .description('make a voucher invalid for new orders')
    .argument('<code>', 'the code', parseCodeOption)
    .action((code: string) =>
      runWithModels(cli, async context => {
        await revokeVoucher(context, code);
        cli.printLine(`Voucher ${code} is revoked.`);
      }),
    );
}
