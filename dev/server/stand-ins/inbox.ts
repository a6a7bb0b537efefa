import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = { to: string; subject: string; text: string; html: string };

/** A real SMTP server on loopback that keeps what it receives. */
export async function startInbox(onMail?: (mail: ReceivedMail) => void) {
  const mails: ReceivedMail[] = [];
  let smtp: SMTPServer;
  let port = 0;

  async function open() {
    smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, { envelope }, accept) {
        simpleParser(stream).then(({ subject = '', text = '', html }) => {
          const mail = {
            to: envelope.rcptTo.map(({ address }) => address).join(),
            subject,
            text,
            html: html || '',
          };
          mails.push(mail);
          onMail?.(mail);
          accept();
        }, accept);
      },
    });
    // A sender that is killed mid-mail resets its connection, which is no fault of the inbox.
    smtp.on('error', () => undefined);
    const server = smtp.listen(port, '127.0.0.1');
    await once(server, 'listening');
    port = (server.address() as AddressInfo).port;
  }

  const mailsTo = (email: string) => mails.filter(({ to }) => to === email);
  const latestCode = (email: string) =>
    mailsTo(email)
      .flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? [])
      .at(-1);

  await open();
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    mailsTo,
    latestCode,
    close: () => new Promise<void>((closed) => smtp.close(closed)),
    /** Comes back on the same port after `close`. */
    reopen: open,
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
