/**
 * The direction of a search. A backward search negates all times and steps
 * through stops and runs in reverse, so that it boards where a rider alights
 * and, like a forward search, minimizes time.
 */
export type Sign = 1 | -1;
export const FORWARD: Sign = 1;
export const BACKWARD: Sign = -1;

export interface Directed<Value> {
  forward: Value;
  backward: Value;
}

export function createDirected<Value>(
  createValue: (sign: Sign) => Value,
): Directed<Value> {
  return { forward: createValue(FORWARD), backward: createValue(BACKWARD) };
}

export function selectDirected<Value>(
  values: Directed<Value>,
  sign: Sign,
): Value {
  return sign === FORWARD ? values.forward : values.backward;
}

export function invertSign(sign: Sign): Sign {
  return sign === FORWARD ? BACKWARD : FORWARD;
}
