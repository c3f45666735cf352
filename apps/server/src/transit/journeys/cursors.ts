import * as v from 'valibot';
import { createKey, type PageRange } from '../routing/paging/PageRange';
import { createTokenSchema, encodeToken } from './opaqueTokens';
import { createIntegerRangeSchema } from './optionSchemas';

const MAX_KEY = createKey(2 ** 32, 0);
const KeySchema = v.nullable(createIntegerRangeSchema(-MAX_KEY, MAX_KEY));

export function encodeCursor({
  sign,
  minKey,
  oppositeEndKey,
}: PageRange): string {
  return encodeToken([sign, minKey, oppositeEndKey]);
}

export const CursorSchema = createTokenSchema<PageRange>(
  v.pipe(
    v.strictTuple([v.picklist([1, -1]), KeySchema, KeySchema]),
    v.transform(([sign, minKey, oppositeEndKey]) => ({
      sign,
      minKey,
      oppositeEndKey,
    })),
    v.check(range => range.minKey !== null || range.oppositeEndKey !== null),
  ),
  'Expected a previousCursor or nextCursor of an earlier response',
);
