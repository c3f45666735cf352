import * as v from 'valibot';
import { defineIntegerSetting } from './settingSchemas';

const HeadersSchema = v.pipe(
  v.string(),
  v.startsWith('{'),
  v.parseJson(),
  v.record(
    v.pipe(v.string(), v.regex(/^[\w-]+$/)),
    v.pipe(v.string(), v.regex(/^[ -~]*$/)),
  ),
);

export const REALTIME_SETTINGS = {
  REALTIME_POLL_SECONDS: defineIntegerSetting(15, 1, 120),
  REALTIME_REQUEST_HEADERS: v.pipe(
    v.optional(v.string(), '{}'),
    // The issues of `HeadersSchema` would quote the secret.
    v.check(
      text => v.is(HeadersSchema, text),
      'must be a JSON object of HTTP header names and values',
    ),
    v.transform(text => v.parse(HeadersSchema, text)),
  ),
};
