import * as v from 'valibot';
import { defineIntegerSetting } from './settingSchemas';

const HEADERS_MESSAGE = 'must be a JSON object of HTTP header names and values';

export const REALTIME_SETTINGS = {
  REALTIME_POLL_SECONDS: defineIntegerSetting(15, 1, 120),
  REALTIME_REQUEST_HEADERS: v.pipe(
    v.optional(v.string(), '{}'),
    v.startsWith('{', HEADERS_MESSAGE),
    v.parseJson(undefined, HEADERS_MESSAGE),
    v.record(
      v.pipe(v.string(), v.regex(/^[\w-]+$/, HEADERS_MESSAGE)),
      v.pipe(v.string(HEADERS_MESSAGE), v.regex(/^[ -~]*$/, HEADERS_MESSAGE)),
    ),
  ),
};
