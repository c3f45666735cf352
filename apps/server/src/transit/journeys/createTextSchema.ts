import * as v from 'valibot';

/** Parses text with `schema`, and reports any defect as `message` about the text as a whole. */
export function createTextSchema<Output>(
  schema: v.GenericSchema<string, Output>,
  message: string,
) {
  return v.pipe(
    v.string(message),
    v.rawTransform<string, Output>(({ dataset, addIssue, NEVER }) => {
      const result = v.safeParse(schema, dataset.value);
      if (result.success) {
        return result.output;
      }
      addIssue({ message });
      return NEVER;
    }),
  );
}
