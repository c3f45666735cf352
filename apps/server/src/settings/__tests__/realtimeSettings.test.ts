import { expect, test } from 'vitest';
import { parseSettings } from '../parseSettings';
import { REALTIME_SETTINGS } from '../realtimeSettings';

test.each([
  'Authorization: secret',
  '{"Authorization": secret}',
  '{"Authorization: secret": ""}',
  '{"Key": "secret\\n"}',
  '{"Key": 1}',
  '["secret"]',
])('REALTIME_REQUEST_HEADERS=%s is refused without printing it', value => {
  expect(() =>
    parseSettings(REALTIME_SETTINGS, { REALTIME_REQUEST_HEADERS: value }),
  ).toThrow(
    /^Environment variable REALTIME_REQUEST_HEADERS must be a JSON object of HTTP header names and values; see .env.example.$/,
  );
});
