import { useState, type ReactElement } from 'react';
import { CustomerDesk } from './CustomerDesk';
import { MailList } from './MailList';
import { PhoneDesk } from './PhoneDesk';
import { useSiteView } from './site-api';

export function StandinPage(): ReactElement {
  const { view, connected } = useSiteView();
  const [opened, open] = useState(location.hash);
  const tab = ['#phone', '#mailbox'].includes(opened) ? opened : '#';
  const ringing = view?.calls.filter(({ caller, state }) => caller === 'company' && state === 'ringing');
  const tabs = [
    { href: '#', title: 'Chat', count: 0 },
    { href: '#phone', title: 'Phone', count: ringing?.length ?? 0 },
    { href: '#mailbox', title: 'Mailbox', count: view?.mail.length ?? 0 },
  ];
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
          {tabs.map(({ href, title, count }) => (
            <a key={href} href={href} aria-current={tab === href} onClick={() => open(href)}>
              {title} {count > 0 && <span className="count">{count}</span>}
            </a>
          ))}
        </nav>
      </header>
      {!connected && (
        <p className="notice caution" role="status">
          The stand-in is not running. This page reconnects when it is started again.
        </p>
      )}
      {view && <CustomerDesk view={view} shown={tab === '#'} />}
      {view && <PhoneDesk view={view} shown={tab === '#phone'} />}
      {view && tab === '#mailbox' && <MailList mail={view.mail} />}
    </>
  );
}
