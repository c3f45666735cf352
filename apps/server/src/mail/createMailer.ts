import { createTransport } from 'nodemailer';
import type { ServerSettings } from '../settings/serverSettings';

/** Below the app's request timeout, so that sign-in reports an outage itself. */
const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
  subject: string;
  text: string;
}

export function createMailer({
  MAIL_FROM,
  SMTP_URL,
}: Pick<ServerSettings, 'MAIL_FROM' | 'SMTP_URL'>) {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient: string, { subject, text }: MailContent) {
      const to = { name: '', address: recipient };
      await transport
        .sendMail({ from: MAIL_FROM, to, subject, text })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The original message quotes the recipient, which must not reach the log.
          throw new Error(
            `SMTP delivery failed: code ${error.code}, response code ${error.responseCode ?? 'none'}`,
          );
        });
    },
  };
}

export type Mailer = ReturnType<typeof createMailer>;
