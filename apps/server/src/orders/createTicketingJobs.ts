import { deleteExpiredCredentials } from '../accounts/deleteExpiredCredentials';
import type { Job } from '../jobs/startJobRunner';
import {
  deleteUndeliverableMail,
  SEND_MAIL_JOB_NAME,
  sendQueuedMail,
} from '../mail/mailQueue';
import { erasePersonalData } from './erasePersonalData';
import type { OrderContext } from './OrderContext';
import { reconcileDueOrders } from './reconciliation/reconcileDueOrders';
import { executeDueRefunds } from './refunds/executeRefunds';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';

/** A job only triggers a sweep over deadline columns, so a job lost with its instance loses no work. */
export function createTicketingJobs(context: OrderContext): Job[] {
  return [
    {
      name: 'reconcile_orders',
      schedule: EVERY_MINUTE,
      run: signal => reconcileDueOrders(context, signal),
    },
    {
      name: 'execute_refunds',
      schedule: EVERY_MINUTE,
      run: signal => executeDueRefunds(context, signal),
    },
    {
      name: SEND_MAIL_JOB_NAME,
      schedule: EVERY_MINUTE,
      run: signal => sendQueuedMail(context, signal),
    },
    {
      name: 'erase_expired_data',
      schedule: EVERY_HOUR,
      async run() {
        await erasePersonalData(context, context.settings.ORDER_RETENTION_DAYS);
        await deleteExpiredCredentials(context);
        await deleteUndeliverableMail(context);
      },
    },
  ];
}
