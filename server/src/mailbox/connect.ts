import type { MailFault, MailLogin } from '@staff-messaging/contract/admin-channels';
import type { ImapFlow } from 'imapflow';
import type { Transporter } from 'nodemailer';
import { smtpClient } from '../mail/send';
import { isLoopback } from '../settings';

const CONNECT_MS = 15_000;
const SILENCE_MS = 2 * 60_000;
const LARGEST_ANSWER_BYTES = 4 * 1_048_576;

export interface Inbox {
  client: ImapFlow;
  uidValidity: number;
  uidNext: number;
}

/** Read-only: people who use the same mailbox find it as they left it. Close `client` afterwards. */
export async function openInbox({ imapUrl, username, password }: MailLogin): Promise<Inbox> {
  const { ImapFlow } = await import('imapflow');
  const { protocol, hostname, port } = new URL(imapUrl);
  const secure = protocol === 'imaps:';
  const client = new ImapFlow({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (secure ? 993 : 143),
    secure,
    doSTARTTLS: secure ? undefined : !isLoopback(hostname),
    auth: { user: username, pass: password },
    logger: false,
    autoIdleDelay: 250,
    connectionTimeout: CONNECT_MS,
    greetingTimeout: CONNECT_MS,
    socketTimeout: SILENCE_MS,
    maxResponseSize: LARGEST_ANSWER_BYTES,
  });
  // The command in flight fails too, and `close` follows; unheard, this event would end the process.
  client.on('error', () => undefined);
  try {
    await client.connect();
    const { uidValidity, uidNext } = await client.mailboxOpen('INBOX', { readOnly: true });
    return { client, uidValidity: Number(uidValidity), uidNext };
  } catch (error) {
    client.close();
    throw error;
  }
}

/** A server may scan a mail for a while before it answers, and giving up then would send it twice. */
export function mailboxSender({ smtpUrl, username, password }: MailLogin): Promise<Transporter> {
  return smtpClient(smtpUrl, { auth: { user: username, pass: password }, socketTimeout: SILENCE_MS });
}

/** All that is kept of an error, whose own words may quote the login. */
export function faultOf(error: unknown): MailFault {
  const { code, message, authenticationFailed, tlsFailed } = error as Record<string, unknown>;
  if (authenticationFailed || code === 'EAUTH') return 'login_refused';
  const isTls = tlsFailed || /TLS|SSL|certificate/i.test(`${String(code)} ${String(message)}`);
  return isTls ? 'tls_failed' : 'unreachable';
}
