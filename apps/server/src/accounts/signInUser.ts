import { randomUUID } from 'node:crypto';
import { createTicketingError } from '../http/createTicketingError';
import type { AccountContext } from './AccountContext';
import { createSession } from './sessions';
import { consumeSignInCode } from './signInCodes';

/** The first sign-in of an address creates its account. */
export async function signInUser(
  context: AccountContext,
  credentials: { email: string; code: string },
) {
  const { getNow, models, sequelize } = context;
  const { email } = credentials;
  const result = await sequelize.transaction(async transaction => {
    // The lock on the code's row also serializes the creation of the account.
    if (!(await consumeSignInCode(context, credentials, transaction))) {
      return null;
    }
    const user =
      (await models.User.findOne({
        where: { email },
        lock: transaction.LOCK.KEY_SHARE,
        transaction,
      })) ??
      (await models.User.create(
        { id: randomUUID(), email, name: '', createdAt: getNow() },
        { transaction },
      ));
    return { user, token: await createSession(context, user.id, transaction) };
  });
  if (!result) {
    throw createTicketingError(
      'code_invalid',
      'Parameter "code" is wrong, expired, used or out of attempts',
    );
  }
  return result;
}
