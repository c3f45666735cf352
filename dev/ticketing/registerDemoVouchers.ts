import { VoucherTermsSchema } from '@taktline/core';
import type { Sequelize } from 'sequelize';
import type { HttpServer } from '../../apps/server/src/http/HttpServer';
import { generateVoucherCode } from '../../apps/server/src/shop/generateVoucherCode';

// Fixed dates keep each voucher's status the same for any `--start-time`.
const PAST = new Date('2000-01-01');
const PERIOD = { createdAt: PAST, expiresAt: new Date('2100-01-01') };

const VALID_VOUCHERS = [
  { code: 'DEMO10', type: 'percent', value: 10 },
  { code: 'DEMO200', type: 'amount', value: 200 },
  { code: 'DEMOFREE', type: 'percent', value: 100 },
];
const INVALID_VOUCHERS = [
  { code: 'DEMOREDEEMED', type: 'amount', value: 200, redeemedAt: PAST },
  { code: 'DEMOEXPIRED', type: 'amount', value: 200, expiresAt: PAST },
];

/** Frees the codes of redeemed demo vouchers by renaming them, together with their orders. */
function renameRedeemedVouchers(sequelize: Sequelize) {
  return sequelize.query(
    `WITH renamed AS (
       UPDATE vouchers SET code = code || $suffix
       WHERE code = ANY($codes) AND redeemed_at IS NOT NULL RETURNING code)
     UPDATE orders SET voucher_code = renamed.code
     FROM renamed WHERE voucher_code || $suffix = renamed.code`,
    {
      bind: {
        codes: VALID_VOUCHERS.map(({ code }) => code),
        suffix: generateVoucherCode(),
      },
    },
  );
}

/**
 * Adds `POST /vouchers`, which creates a voucher, since each is redeemed only
 * once. Returns a function that attaches the database and inserts the demo vouchers.
 */
export function registerDemoVouchers(fakeServer: HttpServer) {
  let database: Sequelize;
  const insertVouchers = (vouchers: object[]) =>
    database.models.voucher.bulkCreate(
      vouchers.map(voucher => ({ ...PERIOD, ...voucher })),
      { ignoreDuplicates: true },
    );
  fakeServer.post(
    '/vouchers',
    { schema: { body: VoucherTermsSchema } },
    async ({ body }) => {
      const code = generateVoucherCode();
      await insertVouchers([{ ...body, code }]);
      return { code };
    },
  );
  return async function seedDemoVouchers(sequelize: Sequelize): Promise<void> {
    database = sequelize;
    await renameRedeemedVouchers(sequelize);
    await insertVouchers([...VALID_VOUCHERS, ...INVALID_VOUCHERS]);
  };
}
