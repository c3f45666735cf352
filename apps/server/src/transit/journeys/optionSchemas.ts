import * as v from 'valibot';
import { MAX_CHANGES, MAX_WALK_SPEED } from '../routing/RoutingOptions';

const MIN_WALK_SPEED = 0.4;
const MAX_EXTRA_TRANSFER_SECONDS = 1800;

function createRangeSchema(minimum: number, maximum: number) {
  const message = `Expected a number from ${minimum} to ${maximum}`;
  return v.pipe(
    v.number(message),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

export function createIntegerRangeSchema(minimum: number, maximum: number) {
  return v.pipe(
    createRangeSchema(minimum, maximum),
    v.integer('Expected an integer'),
  );
}

export const WalkSpeedSchema = createRangeSchema(
  MIN_WALK_SPEED,
  MAX_WALK_SPEED,
);
export const ExtraTransferSecondsSchema = createIntegerRangeSchema(
  0,
  MAX_EXTRA_TRANSFER_SECONDS,
);
export const MaxChangesSchema = createIntegerRangeSchema(0, MAX_CHANGES);
