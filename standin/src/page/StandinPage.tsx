import { useState, type ReactElement } from 'react';
import { CustomerDesk } from './CustomerDesk';
import { MailList } from './MailList';
import { useSiteView } from './site-api';

export function StandinPage(): ReactElement {
  const { view, connected } = useSiteView();
  const [inMailbox, setInMailbox] = useState(location.hash === '#mailbox');
  const mailCount = view?.mail.length ?? 0;
  return (
    <>
      <header className="top">
        <div>
          <h1>Stand-in</h1>
          <p className="hint">
            Play a customer. Everyone here is invented, and nothing leaves this computer.
          </p>
        </div>
        <nav className="tabs">
          <a href="#" aria-current={!inMailbox} onClick={() => setInMailbox(false)}>
            Customer
          </a>
          <a href="#mailbox" aria-current={inMailbox} onClick={() => setInMailbox(true)}>
            Mailbox {mailCount > 0 && <span className="count">{mailCount}</span>}
          </a>
        </nav>
      </header>
      {!connected && (
        <p className="notice caution" role="status">
          The stand-in is not running. This page reconnects when it is started again.
        </p>
      )}
      {view && <CustomerDesk view={view} shown={!inMailbox} />}
      {view && inMailbox && <MailList mail={view.mail} />}
    </>
  );
}
