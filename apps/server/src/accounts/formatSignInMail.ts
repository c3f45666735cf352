import { SIGN_IN_CODE_VALIDITY_MINUTES, type Language } from '@taktline/core';
import type { MailContent } from '../mail/createMailer';

export function formatSignInMail(
  code: string,
  language: Language,
): MailContent {
  const mails = {
    en: {
      subject: `${code} is your Taktline sign-in code`,
      text:
        `Your sign-in code is ${code}\n\n` +
        `Enter it in the Taktline app within ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes. Do not share it with anyone.\n\n` +
        'If you did not ask for a code, you can ignore this email.\n',
    },
    de: {
      subject: `${code} ist Ihr Anmeldecode für Taktline`,
      text:
        `Ihr Anmeldecode lautet ${code}\n\n` +
        `Geben Sie ihn innerhalb von ${SIGN_IN_CODE_VALIDITY_MINUTES} Minuten in der Taktline-App ein. Geben Sie ihn an niemanden weiter.\n\n` +
        'Falls Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.\n',
    },
  };
  return mails[language];
}
