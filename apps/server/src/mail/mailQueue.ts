import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@taktline/core';
import { Op, type Transaction } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { addMilliseconds } from '../database/dates';
import { processDueRows } from '../jobs/processDueRows';
import type { MailContent, Mailer } from './createMailer';

export const SEND_MAIL_JOB_NAME = 'send_queued_mail';
const MAX_MAIL_AGE_MS = 30 * DAY_MS;

/** The mail and the job that sends it commit with `transaction`. */
export async function queueMail(
  { getNow, models, sequelize }: DatabaseContext,
  recipient: string,
  content: MailContent,
  transaction: Transaction,
): Promise<void> {
  const createdAt = getNow();
  await models.QueuedMail.create(
    {
      id: randomUUID(),
      recipient,
      ...content,
      createdAt,
      nextAttemptAt: createdAt,
    },
    { transaction },
  );
  await sequelize.query('SELECT graphile_worker.add_job($1)', {
    bind: [SEND_MAIL_JOB_NAME],
    transaction,
  });
}

/** Delivers at least once: a crash between sending and deleting repeats a mail. */
export function sendQueuedMail(
  context: DatabaseContext & { mailer: Mailer },
  signal?: AbortSignal,
): Promise<void> {
  return processDueRows(
    context,
    context.models.QueuedMail,
    async mail => {
      await context.mailer.sendMail(mail.recipient, mail);
      await mail.destroy();
    },
    signal,
  );
}

export async function deleteUndeliverableMail({
  getNow,
  models,
}: DatabaseContext): Promise<void> {
  const oldestCreatedAt = addMilliseconds(getNow(), -MAX_MAIL_AGE_MS);
  await models.QueuedMail.destroy({
    where: { createdAt: { [Op.lt]: oldestCreatedAt } },
  });
}
