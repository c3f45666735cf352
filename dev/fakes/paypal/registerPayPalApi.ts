import { randomUUID } from 'node:crypto';
import type { HttpServer } from '../../../apps/server/src/http/HttpServer';
import { CLIENT_ID, CLIENT_SECRET, type FakePayPal } from './createFakePayPal';
import { FakePayPalError } from './FakePayPalError';
import { registerResourceRoutes } from './registerResourceRoutes';
import { VerificationRequestSchema } from './requestSchemas';
import * as v from 'valibot';

const TOKEN_LIFETIME_SECONDS = 9 * 60 * 60;

export function registerPayPalApi(app: HttpServer, paypal: FakePayPal): void {
  const { accessTokens, faults, webhooks } = paypal;
  app.setErrorHandler<Error>((error, _request, reply) => {
    const failure =
      error instanceof FakePayPalError
        ? error
        : new FakePayPalError(400, 'INVALID_PARAMETER_VALUE');
    return reply.code(failure.statusCode).send(failure.representBody());
  });

  app.post(
    '/v1/oauth2/token',
    {
      schema: {
        body: v.object({ grant_type: v.literal('client_credentials') }),
      },
    },
    ({ headers }, reply) =>
      faults.runOperation('token', reply, () => {
        const credentials = btoa(`${CLIENT_ID}:${CLIENT_SECRET}`);
        if (headers.authorization !== `Basic ${credentials}`) {
          throw new FakePayPalError(401, 'INVALID_CLIENT');
        }
        const token = randomUUID();
        accessTokens.add(token);
        return {
          access_token: token,
          token_type: 'Bearer',
          expires_in: TOKEN_LIFETIME_SECONDS,
        };
      }),
  );

  app.register(async (scope: HttpServer) => {
    scope.addHook('onRequest', async ({ headers: { authorization = '' } }) => {
      if (!accessTokens.has(authorization.slice('Bearer '.length))) {
        throw new FakePayPalError(401, 'INVALID_TOKEN');
      }
    });
    registerResourceRoutes(scope, paypal);
    scope.post(
      '/v1/notifications/verify-webhook-signature',
      { schema: { body: VerificationRequestSchema } },
      ({ body }, reply) =>
        faults.runOperation('verify', reply, () => {
          const signature = webhooks.signEvent(
            body.transmission_id,
            body.webhook_id,
            JSON.stringify(body.webhook_event),
          );
          const isValid = signature === body.transmission_sig;
          return { verification_status: isValid ? 'SUCCESS' : 'FAILURE' };
        }),
    );
  });
}
