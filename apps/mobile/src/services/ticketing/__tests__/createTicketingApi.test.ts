import { createMemoryStorage } from '../../../../../../dev/fakes/app/createMemoryStorage';
import { SAMPLE_PROFILE } from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { ApiError } from '../../../api/ApiError';
import { createSessionStore } from '../../../store/sessionStore';
import { createTicketingApi } from '../createTicketingApi';

test.each([
  ['the current token removes it', 'first-token', null],
  ['an earlier token keeps the current one', 'second-token', 'second-token'],
])('HTTP 401 for %s', async (_rule, currentToken, expectedToken) => {
  const session = createSessionStore(createMemoryStorage());
  await session.updateState(() => ({
    token: 'first-token',
    profile: SAMPLE_PROFILE,
  }));
  const client = {
    async request() {
      await session.updateState(() => ({ token: currentToken }));
      throw new ApiError('unauthorized', 'The token is unknown', 401);
    },
  };
  await expect(
    createTicketingApi(client, { session }).tickets.getTickets(),
  ).rejects.toMatchObject({ status: 401 });
  expect(session.getState()).toMatchObject({
    token: expectedToken,
    profile: SAMPLE_PROFILE,
  });
});
