import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SignInRequestSchema,
  SignInResponseSchema,
  SignInVerificationSchema,
} from '@taktline/core';
import { createSharedRateLimiter } from '../http/createSharedRateLimiter';
import { createTicketingError } from '../http/createTicketingError';
import { getRequestLanguage } from '../http/getRequestLanguage';
import type { HttpServer } from '../http/HttpServer';
import type { AccountContext } from './AccountContext';
import { formatSignInMail } from './formatSignInMail';
import { serializeProfile } from './serializeProfile';
import { createSignInCode, deleteSignInCode } from './signInCodes';
import { signInUser } from './signInUser';

const SHORT_WINDOW_MS = 15 * MINUTE_MS;
/** Checked first and lower than `ADDRESS_LIMITS`, so that one client cannot block an address for all others. */
const CLIENT_LIMITS = [
  {
    subject: 'codes per address and client',
    maxCount: 5,
    windowMs: SHORT_WINDOW_MS,
  },
  {
    subject: 'daily codes per address and client',
    maxCount: 10,
    windowMs: DAY_MS,
  },
];
const ADDRESS_LIMITS = [
  { subject: 'codes per address', maxCount: 15, windowMs: SHORT_WINDOW_MS },
  { subject: 'daily codes per address', maxCount: 30, windowMs: DAY_MS },
];

export function registerSignInRoutes(
  app: HttpServer,
  context: AccountContext,
): void {
  const ipLimiter = createSharedRateLimiter(context, {
    subject: 'sign-in requests per IP address',
    maxCount: context.settings.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
    windowMs: HOUR_MS,
  });
  const [clientLimiters, addressLimiters] = [CLIENT_LIMITS, ADDRESS_LIMITS].map(
    limits => limits.map(limit => createSharedRateLimiter(context, limit)),
  );

  app.post(
    '/auth/request',
    { schema: { summary: 'Email a sign-in code', body: SignInRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      const counters = [
        ...clientLimiters.map(limiter => ({
          limiter,
          key: `${request.ip} ${email}`,
        })),
        ...addressLimiters.map(limiter => ({ limiter, key: email })),
      ];
      await ipLimiter.countAttempt(request.ip);
      for (const { limiter, key } of counters) {
        await limiter.countAttempt(key);
      }
      const code = await createSignInCode(context, email);
      const mail = formatSignInMail(code, getRequestLanguage(request));
      await context.mailer.sendMail(email, mail).catch(async err => {
        request.log.error({ err }, 'sign-in code not sent');
        // Retries during an outage must not lock the rider out, nor allow more guesses.
        await deleteSignInCode(context, email);
        for (const { limiter, key } of counters) {
          await limiter.revertAttempt(key);
        }
        throw createTicketingError('mail_unavailable', 'SMTP delivery failed');
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: SignInVerificationSchema,
        response: { 200: SignInResponseSchema },
      },
    },
    async request => {
      await ipLimiter.countAttempt(request.ip);
      const { token, user } = await signInUser(context, request.body);
      return { token, profile: serializeProfile(user) };
    },
  );
}
