import { createAccountService } from './createAccountService';
import { createCheckout } from './createCheckout';
import { createOrderTracker } from './createOrderTracker';
import { createTicketService } from './createTicketService';
import type { TicketingContext } from './TicketingContext';

export function createTicketingServices(context: TicketingContext) {
  const orderTracker = createOrderTracker(context);
  return {
    account: createAccountService(context, orderTracker),
    checkout: createCheckout(context, orderTracker),
    orderTracker,
    tickets: createTicketService(context, orderTracker),
  };
}
