import { DAY_MS, MINUTE_MS } from '@taktline/core';
import { col, fn, Op } from 'sequelize';
import { addMilliseconds } from '../database/dates';
import type { ShopContext } from './ShopContext';

const SALES_PERIOD_MS = 30 * DAY_MS;
const CACHE_DURATION_MS = MINUTE_MS;

async function findSoldProductIds({ getNow, models }: ShopContext) {
  const rows = await models.Ticket.findAll({
    attributes: ['productId'],
    where: {
      issuedAt: { [Op.gt]: addMilliseconds(getNow(), -SALES_PERIOD_MS) },
      revokedAt: null,
    },
    group: 'productId',
    order: [[fn('count', col('product_id')), 'DESC'], 'productId'],
  });
  return rows.map(row => row.productId);
}

/** Returns a function that lists product ids by recent sales, followed by the tariff's top sellers. */
export function createTopSellerRanking(
  context: ShopContext,
): () => Promise<string[]> {
  const { catalog, getNow, logger, region } = context;
  let soldProductIds: string[] = [];
  let queryTimeMs = -Infinity;
  return async () => {
    const nowMs = getNow().getTime();
    if (Math.abs(nowMs - queryTimeMs) > CACHE_DURATION_MS) {
      queryTimeMs = nowMs;
      try {
        soldProductIds = await findSoldProductIds(context);
        // An empty result is cheap to query, so it is not cached.
        queryTimeMs = soldProductIds.length > 0 ? nowMs : -Infinity;
      } catch (err) {
        // Fare hints need the products even while the database is unreachable.
        logger.warn({ err }, 'top sellers not refreshed');
      }
    }
    const productIds = new Set([
      ...soldProductIds,
      ...(region.tariff?.topSellers ?? []),
    ]);
    return [...productIds].filter(productId => catalog.has(productId));
  };
}
