import * as v from 'valibot';
import { defineIntegerSetting, defineUrlSetting } from './settingSchemas';

const MIN_SECRET_LENGTH = 32;

const BaseUrlSchema = v.pipe(
  defineUrlSetting('https', 'http'),
  v.transform(url => url.replace(/\/+$/, '')),
);

export const PAYPAL_SETTINGS = {
  PAYPAL_API_URL: BaseUrlSchema,
  PAYPAL_CLIENT_ID: v.string(),
  PAYPAL_CLIENT_SECRET: v.string(),
  PAYPAL_WEBHOOK_ID: v.string(),
  PAYPAL_TIMEOUT_MS: defineIntegerSetting(10_000, 100, 15_000),
};

export const TICKETING_SETTINGS = {
  PUBLIC_BASE_URL: BaseUrlSchema,
  SERVER_SECRET: v.pipe(
    v.string(),
    v.minLength(
      MIN_SECRET_LENGTH,
      `must have at least ${MIN_SECRET_LENGTH} characters`,
    ),
  ),
  SMTP_URL: defineUrlSetting('smtps', 'smtp'),
  MAIL_FROM: v.pipe(
    v.string(),
    v.includes('@', 'must contain an email address'),
  ),
  ...PAYPAL_SETTINGS,
  SIGN_IN_REQUESTS_PER_IP_PER_HOUR: defineIntegerSetting(120, 1, 1e9),
  UNKNOWN_VOUCHERS_PER_IP_PER_HOUR: defineIntegerSetting(30, 1, 1e9),
  ORDER_RETENTION_DAYS: defineIntegerSetting(3653, 30, 36_530),
};
