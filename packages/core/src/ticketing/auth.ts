import * as v from 'valibot';
import { ProfileSchema } from './profile';
import { removeCodeSeparators } from './removeCodeSeparators';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Expected an email address';

export const EmailSchema = v.pipe(
  v.string(),
  // An address copied from a contact card carries direction marks.
  v.transform(email => email.replace(/\p{Cf}/gu, '')),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  // `rfcEmail` accepts a domain without a dot, which is a typo on the public internet.
  v.regex(/\.[^.@]{2,}$/, EMAIL_MESSAGE),
);

export const SignInCodeSchema = v.pipe(
  v.string(),
  v.transform(removeCodeSeparators),
  v.regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Expected ${SIGN_IN_CODE_LENGTH} digits`,
  ),
);

export const SignInRequestSchema = v.object({ email: EmailSchema });

export const SignInVerificationSchema = v.object({
  email: EmailSchema,
  code: SignInCodeSchema,
});

export const SignInResponseSchema = v.object({
  token: v.string(),
  profile: ProfileSchema,
});
