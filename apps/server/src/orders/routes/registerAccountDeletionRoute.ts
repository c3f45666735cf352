import { getSession } from '../../accounts/requireSession';
import type { HttpServer } from '../../http/HttpServer';
import { deleteAccount } from '../deleteAccount';
import type { OrderContext } from '../OrderContext';

export function registerAccountDeletionRoute(
  app: HttpServer,
  context: OrderContext,
): void {
  app.delete(
    '/profile',
    { schema: { summary: 'Delete the account and keep its orders' } },
    async (request, reply) => {
      await deleteAccount(context, getSession(request).userId);
      return reply.code(204).send();
    },
  );
}
