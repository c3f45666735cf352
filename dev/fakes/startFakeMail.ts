import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import * as v from 'valibot';
import type { HttpServer } from '../../apps/server/src/http/HttpServer';
import { listenOnFreePort, LOOPBACK_HOST } from '../loopback';

const MAX_STORED_MAIL_COUNT = 10_000;

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** An SMTP server on a free loopback port. `fakeServer` lists its mail and closes it. */
export async function startFakeMail(fakeServer: HttpServer) {
  const mails: ReceivedMail[] = [];
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(isAvailable ? null : new Error(`Mailbox ${address} is unavailable`)),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.unshift({ to: envelope.rcptTo[0].address, subject, text });
        mails.splice(MAX_STORED_MAIL_COUNT);
        done();
      }, done);
    },
  });
  // A client that is killed resets its connection.
  smtpServer.on('error', () => {});
  const port = await listenOnFreePort(smtpServer.server);
  fakeServer.addHook('onClose', (_app, done) => smtpServer.close(() => done()));

  const fakeMail = {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    /** Newest first. */
    listMails: (recipient?: string) =>
      mails.filter(mail => !recipient || mail.to === recipient),
    clearMails: () => mails.splice(0),
    setAvailability(available: boolean) {
      isAvailable = available;
    },
  };
  fakeServer.get(
    '/emails',
    { schema: { querystring: v.object({ to: v.optional(v.string()) }) } },
    // An unescaped "+" in the address arrives as a space.
    ({ query }) =>
      fakeMail.listMails(query.to?.trim().replaceAll(' ', '+').toLowerCase()),
  );
  fakeServer.post(
    '/emails/availability',
    { schema: { body: v.object({ available: v.boolean() }) } },
    ({ body }) => {
      fakeMail.setAvailability(body.available);
      return body;
    },
  );
  return fakeMail;
}
