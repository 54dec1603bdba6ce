import type { Transporter } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';

const PATIENCE_MS = 15_000;
/** Keeps a sign-in code out of the team's inbox, where a person's address leads to a channel's mailbox. */
export const PERSONAL_HEADER = 'x-staff-messaging-personal';

/** The library is loaded at its first use, so a server that sends no mail never holds it. */
export async function smtpClient(
  url: string,
  more: { auth?: { user: string; pass: string }; socketTimeout?: number } = {},
): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url,
    // Otherwise anyone on the path could strip STARTTLS from the greeting and read the mail.
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
    ...more,
  });
}

export function canMail(settings: Settings): boolean {
  return settings.SMTP_URL !== undefined;
}

export async function sendMail(
  { SMTP_URL: url, MAIL_FROM: from }: Settings,
  to: string,
  { subject, body }: { subject: string; body: string },
): Promise<void> {
  if (!url) throw new Error('SMTP_URL is not set.');
  const transport = await smtpClient(url);
  await transport.sendMail({
    from,
    // As an object, so that nothing in it is read as a list or a comment.
    to: { name: '', address: to },
    subject,
    text: body,
    headers: { 'Auto-Submitted': 'auto-generated', [PERSONAL_HEADER]: 'yes' },
  });
}
