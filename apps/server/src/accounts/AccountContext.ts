import type { DatabaseContext } from '../database/createDatabaseContext';
import type { Mailer } from '../mail/createMailer';
import type { ServerSettings } from '../settings/serverSettings';

export interface AccountContext extends DatabaseContext {
  mailer: Mailer;
  settings: ServerSettings;
}
