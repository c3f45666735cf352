import type { Command } from 'commander';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import { OperatorError } from '../../OperatorError';
import { refundOrder } from '../../orders/refunds/refundOrder';
import { createPayPalClient } from '../../payments/createPayPalClient';
import { parseSettings } from '../../settings/parseSettings';
import { PAYPAL_SETTINGS } from '../../settings/ticketingSettings';
import type { CliContext } from '../CliContext';
import { describeOrder } from './describeOrder';
import {
  findUnresolvedOrderIds,
  getOrderByReference,
  getOrdersByAddress,
  MAX_ORDERS_PER_ADDRESS,
} from './findOrders';
import { runWithModels } from './runWithModels';

const REFERENCE_HELP =
  'an order id, a ticket id, a receipt number or a PayPal transaction id';

export function addOrderCommands(program: Command, cli: CliContext): void {
  async function printOrders(context: DatabaseContext, orderIds: string[]) {
    for (const orderId of orderIds) {
      cli.printLine(`${await describeOrder(context, orderId)}\n`);
    }
    if (orderIds.length === 0) {
      cli.printLine('No orders.');
    }
  }

  const group = program
    .command('order')
    .description('look up and refund orders');
  group
    .command('show')
    .description('print an order with its tickets and refunds')
    .argument(
      '<reference>',
      `${REFERENCE_HELP}; or an email address, for its last ${MAX_ORDERS_PER_ADDRESS} orders`,
    )
    .action((reference: string) =>
      runWithModels(cli, async context => {
        const orders = reference.includes('@')
          ? await getOrdersByAddress(context, reference)
          : [await getOrderByReference(context, reference)];
        await printOrders(
          context,
          orders.map(order => order.id),
        );
      }),
    );
  group
    .command('unresolved')
    .description(
      'print the orders with an unresolved capture or a pending refund',
    )
    .action(() =>
      runWithModels(cli, async context =>
        printOrders(context, await findUnresolvedOrderIds(context)),
      ),
    );
  group
    .command('refund')
    .description(
      "revoke an order's tickets and refund what is left of its payment",
    )
    .argument('<reference>', REFERENCE_HELP)
    .action((reference: string) => {
      const settings = parseSettings(PAYPAL_SETTINGS, cli.environment);
      const paypal = createPayPalClient(settings, cli.clock);
      return runWithModels(cli, async context => {
        const { id, status } = await getOrderByReference(context, reference);
        if (status !== 'paid') {
          throw new OperatorError(
            `Order ${id} has status "${status}"; only a paid order can be refunded`,
          );
        }
        await refundOrder({ ...context, paypal }, id);
        await printOrders(context, [id]);
        const where = { orderId: id, completedAt: null };
        if ((await context.models.Refund.count({ where })) > 0) {
          throw new OperatorError(
            `PayPal has not completed the refund of order ${id}; the server retries it`,
          );
        }
      });
    });
}
