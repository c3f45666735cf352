import * as v from 'valibot';
import { createTextSchema } from './createTextSchema';

export function encodeToken(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Decodes the output of `encodeToken`. */
export function createTokenSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
  message: string,
) {
  return createTextSchema(
    v.pipe(
      v.string(),
      v.transform(token => Buffer.from(token, 'base64url').toString()),
      v.parseJson(),
      schema,
    ),
    message,
  );
}
