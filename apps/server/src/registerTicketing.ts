import { registerProfileRoutes } from './accounts/registerProfileRoutes';
import { registerSignInRoutes } from './accounts/registerSignInRoutes';
import { requireSession } from './accounts/requireSession';
import type { HttpServer } from './http/HttpServer';
import { ignoreContentTypeWithoutBody } from './http/ignoreContentTypeWithoutBody';
import { startJobRunner } from './jobs/startJobRunner';
import { createOrderContext } from './orders/createOrderContext';
import { createTicketingJobs } from './orders/createTicketingJobs';
import type { OrderContext } from './orders/OrderContext';
import { registerOrderMetrics } from './orders/registerOrderMetrics';
import { registerAccountDeletionRoute } from './orders/routes/registerAccountDeletionRoute';
import { registerCheckoutRoute } from './orders/routes/registerCheckoutRoute';
import { registerOrderRoutes } from './orders/routes/registerOrderRoutes';
import { registerRedirectRoutes } from './orders/routes/registerRedirectRoutes';
import { registerRefundRoute } from './orders/routes/registerRefundRoute';
import { registerWebhookRoute } from './orders/routes/registerWebhookRoute';
import type { ServerContext } from './ServerContext';
import { registerShopRoutes } from './shop/registerShopRoutes';
import { registerInspectionRoutes } from './tickets/registerInspectionRoutes';
import { registerTicketRoutes } from './tickets/registerTicketRoutes';

export function registerTicketingRoutes(
  app: HttpServer,
  context: OrderContext,
): void {
  registerSignInRoutes(app, context);
  registerShopRoutes(app, context);
  registerInspectionRoutes(app, context);
  registerRedirectRoutes(app, context);
  app.register(async (scope: HttpServer) =>
    registerWebhookRoute(scope, context),
  );
  app.register(async (scope: HttpServer) => {
    scope.addHook('onRequest', ignoreContentTypeWithoutBody);
    requireSession(scope, context);
    registerProfileRoutes(scope, context);
    registerCheckoutRoute(scope, context);
    registerOrderRoutes(scope, context);
    registerRefundRoute(scope, context);
    registerAccountDeletionRoute(scope, context);
    registerTicketRoutes(scope, context);
  });
}

/** Adds the account and ticketing routes, their metrics and their jobs. */
export async function registerTicketing(
  app: HttpServer,
  serverContext: ServerContext,
  getTimeZone: () => string,
): Promise<void> {
  const context = await createOrderContext(serverContext, getTimeZone);
  registerTicketingRoutes(app, context);
  registerOrderMetrics(serverContext.metrics, context);
  const stopJobRunner = await startJobRunner(
    context.settings,
    createTicketingJobs(context),
    context.logger,
  );
  app.addHook('onClose', stopJobRunner);
}
