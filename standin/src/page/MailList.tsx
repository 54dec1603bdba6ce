import type { ReactElement } from 'react';
import type { ShownMail } from '../site/view';

interface MailListProps {
  mail: ShownMail[];
}

export function MailList({ mail }: MailListProps): ReactElement {
  return (
    <main className="mailbox">
      {mail.length === 0 && (
        <p className="empty">
          No mail yet. Ask for an e-mail code on the app’s sign-in screen, and it arrives here.
        </p>
      )}
      {mail.toReversed().map(({ to, from, subject, text, receivedAt }) => (
        <article key={`${receivedAt} ${to.join()}`} className="card panel">
          <h2 dir="auto">{subject}</h2>
          <p className="hint">
            To {to.join(', ')} · from {from} · {new Date(receivedAt).toLocaleTimeString()}
          </p>
          <p className="letter" dir="auto">
            {text.trim()}
          </p>
        </article>
      ))}
    </main>
  );
}
