import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { Journal } from './journal';

export interface Mail {
  /** The envelope's recipients, lower-cased. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  receivedAt: string;
  /** Headers, HTML and attachments. */
  parsed: Email;
}

export interface Mailbox {
  /** The server's `SMTP_URL`. */
  smtpUrl: string;
  mail: Journal<Mail>;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps whatever it is sent and forwards nothing. */
export async function openMailbox(host: string, rules: SMTPServerOptions = {}): Promise<Mailbox> {
  const mail = new Journal<Mail>('mail');
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...rules,
    onData(stream, { envelope }, done): void {
      buffer(stream)
        .then(async (source) => {
          const parsed = await PostalMime.parse(source);
          mail.add({
            to: envelope.rcptTo.map(({ address }) => address.toLowerCase()),
            from: parsed.from?.address ?? '',
            subject: parsed.subject ?? '',
            text: parsed.text ?? '',
            receivedAt: new Date().toISOString(),
            parsed,
          });
        })
        .then(() => done(), done);
    },
  });
  await new Promise<void>((resolve, reject) => {
    // Stays attached: a sender that is killed mid-message is reported here too, and is no fault of ours.
    smtp.on('error', reject);
    smtp.listen(0, host, resolve);
  });
  return {
    smtpUrl: `smtp://${host}:${(smtp.server.address() as AddressInfo).port}`,
    mail,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
