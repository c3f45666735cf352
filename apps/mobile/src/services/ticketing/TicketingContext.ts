import type { AccountApi } from '../../api/createAccountApi';
import type { OrderApi } from '../../api/createOrderApi';
import type { TicketApi } from '../../api/createTicketApi';
import type { createTicketingStores } from './createTicketingStores';

export interface TicketingContext {
  api: { account: AccountApi; orders: OrderApi; tickets: TicketApi };
  clock: { getTimeMs(): number };
  stores: ReturnType<typeof createTicketingStores>;
}
