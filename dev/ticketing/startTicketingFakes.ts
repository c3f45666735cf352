import formBody from '@fastify/formbody';
import type { HttpServer } from '../../apps/server/src/http/HttpServer';
import { WEBHOOK_PATH } from '../../apps/server/src/orders/routes/registerWebhookRoute';
import {
  CLIENT_ID,
  CLIENT_SECRET,
  createFakePayPal,
} from '../fakes/paypal/createFakePayPal';
import { WEBHOOK_ID } from '../fakes/paypal/createWebhookSender';
import { registerApprovalPage } from '../fakes/paypal/registerApprovalPage';
import { registerPayPalApi } from '../fakes/paypal/registerPayPalApi';
import { registerPayPalControls } from '../fakes/paypal/registerPayPalControls';
import { startFakeMail } from '../fakes/startFakeMail';
import { formatLoopbackUrl, listenOnLoopback, reservePort } from '../loopback';
import { registerDemoVouchers } from './registerDemoVouchers';

const UNLIMITED_RATE = '1000000000';

/**
 * Adds the fake PayPal and SMTP servers and the voucher control to `fakeServer`, and starts it on the port after `apiPort`.
 * Both default to free ports. `environment` points the API at the fakes and lifts its per-IP limits.
 */
export async function startTicketingFakes(
  fakeServer: HttpServer,
  apiPort?: number,
) {
  const port = apiPort ?? (await reservePort());
  const apiUrl = formatLoopbackUrl(port);
  const mail = await startFakeMail(fakeServer);
  const paypal = createFakePayPal(apiUrl + WEBHOOK_PATH);
  const seedDemoVouchers = registerDemoVouchers(fakeServer);

  await fakeServer.register(formBody);
  registerApprovalPage(fakeServer, paypal);
  registerPayPalControls(fakeServer, paypal);
  fakeServer.register(async (scope: HttpServer) =>
    registerPayPalApi(scope, paypal),
  );
  const fakesUrl = await listenOnLoopback(fakeServer, apiPort && apiPort + 1);

  const environment = {
    PORT: String(port),
    PUBLIC_BASE_URL: apiUrl,
    SERVER_SECRET: 'development-only-secret-0123456789',
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'Taktline <tickets@taktline.test>',
    PAYPAL_API_URL: fakesUrl,
    PAYPAL_CLIENT_ID: CLIENT_ID,
    PAYPAL_CLIENT_SECRET: CLIENT_SECRET,
    PAYPAL_WEBHOOK_ID: WEBHOOK_ID,
    REQUESTS_PER_IP_PER_MINUTE: UNLIMITED_RATE,
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: UNLIMITED_RATE,
    UNKNOWN_VOUCHERS_PER_IP_PER_HOUR: UNLIMITED_RATE,
  };

  function resetFakes() {
    mail.clearMails();
    mail.setAvailability(true);
    paypal.faults.interceptAll();
    paypal.webhooks.setDeliveryCount(() => 1);
  }

  return {
    apiPort: port,
    environment,
    fakesUrl,
    mail,
    paypal,
    resetFakes,
    seedDemoVouchers,
  };
}
