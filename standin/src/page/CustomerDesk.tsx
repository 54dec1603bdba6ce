import { useState, type ReactElement } from 'react';
import type { SiteView } from '../site/view';
import { ChatThread } from './ChatThread';
import { CustomerComposer } from './CustomerComposer';
import { FaultSwitches } from './FaultSwitches';
import { PersonaCard } from './PersonaCard';
import type { Persona } from './site-api';

interface CustomerDeskProps {
  view: SiteView;
  /** It stays mounted behind the mailbox, so that nothing typed is lost. */
  shown: boolean;
}

export function CustomerDesk({ view, shown }: CustomerDeskProps): ReactElement {
  const [chosen, choose] = useState<Persona>({ channelId: '', name: 'Sam Carter', address: '+447700900777' });
  const channel = view.channels.find(({ id }) => id === chosen.channelId) ?? view.channels[0];
  if (!channel)
    return (
      <p className="empty" hidden={!shown}>
        No channel is joined to the stand-in yet.
      </p>
    );

  const persona = { ...chosen, channelId: channel.id };
  const lines = view.lines.filter(
    (line) => line.channelId === channel.id && line.address === persona.address.trim(),
  );
  return (
    <main className="desk" hidden={!shown}>
      <PersonaCard view={view} persona={persona} onChange={choose} />
      <section className="card phone" aria-label="Chat">
        <header>
          <h2>{channel.company}</h2>
          <p className="hint">{channel.displayName}</p>
        </header>
        <ChatThread lines={lines} reading={shown && view.behaviour.ticks !== 'none'} />
        <CustomerComposer persona={persona} />
      </section>
      <FaultSwitches behaviour={view.behaviour} />
    </main>
  );
}
