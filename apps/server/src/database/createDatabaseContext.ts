import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { Clock } from '../clock';
import { defineAccountModels } from './models/accountModels';
import { defineOrderModel } from './models/orderModel';
import { defineQueuedMailModel } from './models/queuedMailModel';
import { defineRefundModel } from './models/refundModel';
import { defineSigningKeyModel } from './models/signingKeyModel';
import { defineTicketModel } from './models/ticketModel';
import { defineVoucherModel } from './models/voucherModel';

/** The ticketing models are bound to one pool, so several servers can share a process. */
export function createDatabaseContext({
  clock,
  logger,
  sequelize,
}: {
  clock: Clock;
  logger: Logger;
  sequelize: Sequelize;
}) {
  return {
    logger,
    sequelize,
    getNow: () => new Date(clock.getTimeMs()),
    models: {
      ...defineAccountModels(sequelize),
      Order: defineOrderModel(sequelize),
      QueuedMail: defineQueuedMailModel(sequelize),
      Refund: defineRefundModel(sequelize),
      SigningKey: defineSigningKeyModel(sequelize),
      Ticket: defineTicketModel(sequelize),
      Voucher: defineVoucherModel(sequelize),
    },
  };
}

export type DatabaseContext = ReturnType<typeof createDatabaseContext>;
