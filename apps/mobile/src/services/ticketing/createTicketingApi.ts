import { ApiError } from '../../api/ApiError';
import { authorizeApiClient } from '../../api/authorizeApiClient';
import { createAccountApi } from '../../api/createAccountApi';
import type { ApiClient } from '../../api/createApiClient';
import { createOrderApi } from '../../api/createOrderApi';
import { createShopApi } from '../../api/createShopApi';
import { createTicketApi } from '../../api/createTicketApi';
import type { TicketingContext } from './TicketingContext';

export function createTicketingApi(
  client: ApiClient,
  { session }: TicketingContext['stores'],
) {
  const getUserId = () => session.getState().profile?.uid;
  const authorizedClient = authorizeApiClient(client, {
    getToken: () => session.getState().token,
    onTokenRejected: rejectedToken =>
      session.updateState(({ token }) =>
        token === rejectedToken ? { token: null } : {},
      ),
  });
  const accountClient: ApiClient = {
    async request(responseSchema, config) {
      const userId = getUserId();
      const response = await authorizedClient.request(responseSchema, config);
      // A response that arrives after sign-out must not put the account's data back on the device.
      if (userId !== getUserId()) {
        throw new ApiError(
          'unauthorized',
          `The account changed during the request to ${config.url}`,
        );
      }
      return response;
    },
  };
  return {
    account: createAccountApi(accountClient),
    orders: createOrderApi(accountClient),
    shop: createShopApi(client),
    tickets: createTicketApi(accountClient),
  };
}
