import { HOUR_MS, SECOND_MS } from '@taktline/core';
import { Op, type Model, type ModelStatic, type WhereOptions } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { addMilliseconds } from '../database/dates';

/** Leaves most of the connection pool to requests. */
const BATCH_SIZE = 4;
/** Longer than one attempt, and shorter than the period of the sweeps. */
const MIN_RETRY_DELAY_MS = 50 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const RETRY_DELAY_PER_AGE = 0.1;

interface ScheduledRow extends Model {
  id: string;
  createdAt: Date;
  nextAttemptAt: Date | null;
}

/**
 * Schedules the retry before the attempt starts, so one instance processes a
 * row at a time and a crash loses nothing. An error of `processRow` is logged.
 */
export async function processRowIfDue<Row extends ScheduledRow>(
  { getNow, logger }: DatabaseContext,
  model: ModelStatic<Row>,
  { id, createdAt }: Row,
  processRow: (row: Row) => Promise<unknown>,
): Promise<void> {
  const now = getNow();
  const ageMs = now.getTime() - createdAt.getTime();
  const retryDelayMs = Math.min(
    Math.max(ageMs * RETRY_DELAY_PER_AGE, MIN_RETRY_DELAY_MS),
    MAX_RETRY_DELAY_MS,
  );
  const where: WhereOptions = { id, nextAttemptAt: { [Op.lte]: now } };
  const [, [claimedRow]] = await model.update(
    { nextAttemptAt: addMilliseconds(now, retryDelayMs) },
    { where, returning: true },
  );
  if (claimedRow) {
    await processRow(claimedRow).catch(err =>
      logger.warn({ err, table: model.tableName, id }, 'attempt failed'),
    );
  }
}

/** Processes each row whose `nextAttemptAt` had passed when the sweep started. */
export async function processDueRows<Row extends ScheduledRow>(
  context: DatabaseContext,
  model: ModelStatic<Row>,
  processRow: (row: Row) => Promise<unknown>,
  signal?: AbortSignal,
): Promise<void> {
  const where: WhereOptions = { nextAttemptAt: { [Op.lte]: context.getNow() } };
  let rows: Row[];
  do {
    rows = await model.findAll({
      attributes: ['id', 'createdAt'],
      where,
      order: ['nextAttemptAt'],
      limit: BATCH_SIZE,
    });
    await Promise.all(
      rows.map(row => processRowIfDue(context, model, row, processRow)),
    );
  } while (rows.length === BATCH_SIZE && !signal?.aborted);
}
