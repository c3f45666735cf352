import { SECOND_MS } from '@taktline/core';
import {
  RateLimiterPostgres,
  type RateLimiterRes,
} from 'rate-limiter-flexible';
import { hashWithSecret } from '../hashes';
import type { ServerContext } from '../ServerContext';
import { createTicketingError } from './createTicketingError';

interface RateLimit {
  /** What is counted, such as "sign-in codes per address". Unique among the limits. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

/** Counts in PostgreSQL, across instances. Keys are addresses, so they are stored hashed. */
export function createSharedRateLimiter(
  { sequelize, settings }: Pick<ServerContext, 'sequelize' | 'settings'>,
  { subject, maxCount, windowMs }: RateLimit,
) {
  const windowSeconds = windowMs / SECOND_MS;
  const limiter = new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: subject,
    points: maxCount,
    duration: windowSeconds,
  });
  const hashKey = (key: string) => hashWithSecret(settings.SERVER_SECRET, key);
  const createLimitError = ({ msBeforeNext }: RateLimiterRes) =>
    createTicketingError(
      'rate_limited',
      `The limit is ${maxCount} ${subject} in ${windowSeconds} seconds`,
      { retryAfterSeconds: Math.ceil(msBeforeNext / SECOND_MS) },
    );
  return {
    /** Throws `rate_limited` when this attempt exceeds the limit. */
    async countAttempt(key: string): Promise<void> {
      const usage = await limiter.penalty(hashKey(key));
      if (usage.consumedPoints > maxCount) {
        throw createLimitError(usage);
      }
    },
    async revertAttempt(key: string): Promise<void> {
      await limiter.reward(hashKey(key));
    },
    async assertAttemptsLeft(key: string): Promise<void> {
      const usage = await limiter.get(hashKey(key));
      if (usage?.remainingPoints === 0) {
        throw createLimitError(usage);
      }
    },
  };
}
