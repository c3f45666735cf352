import * as v from 'valibot';

/** Drops each item that violates `itemSchema` and keeps the others. */
export function createLenientArraySchema<Item>(
  itemSchema: v.GenericSchema<Item>,
) {
  return v.pipe(
    v.array(v.unknown()),
    v.transform(items => items.filter(item => v.is(itemSchema, item))),
  );
}
