import { createDatabaseContext } from '../database/createDatabaseContext';
import { createMailer } from '../mail/createMailer';
import { OperatorError } from '../OperatorError';
import { createPayPalClient } from '../payments/createPayPalClient';
import { hasCentAmounts } from '../payments/money';
import type { ServerContext } from '../ServerContext';
import { createCatalog } from '../shop/createCatalog';
import { createVoucherRateLimiter } from '../shop/createVoucherRateLimiter';
import {
  createFirstSigningKey,
  createSigningKeyLoader,
} from '../tickets/signingKeys';
import type { OrderContext } from './OrderContext';

/** Throws `OperatorError` if this instance could not charge or sign correctly. */
export async function createOrderContext(
  serverContext: ServerContext,
  getTimeZone: () => string,
): Promise<OrderContext> {
  const { clock, region, settings } = serverContext;
  if (region.tariff && !hasCentAmounts(region.currency)) {
    throw new OperatorError(
      `${settings.REGION_FILE}: a tariff needs a currency with two decimal places at PayPal, which "${region.currency}" is not`,
    );
  }
  const context = { ...createDatabaseContext(serverContext), region, settings };
  const loadSigningKey = createSigningKeyLoader(
    context,
    settings.SERVER_SECRET,
  );
  await createFirstSigningKey(context, settings.SERVER_SECRET);
  await loadSigningKey(null);
  return {
    ...context,
    catalog: createCatalog(region.tariff),
    getTimeZone,
    limitVoucherAttempts: createVoucherRateLimiter(context),
    loadSigningKey,
    mailer: createMailer(settings),
    paypal: createPayPalClient(settings, clock),
  };
}
