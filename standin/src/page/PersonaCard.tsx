import type { ReactElement } from 'react';
import type { SiteView } from '../site/view';
import type { Persona } from './site-api';

interface PersonaCardProps {
  view: SiteView;
  persona: Persona;
  onChange: (persona: Persona) => void;
}

const ADDRESS_LABEL = {
  external_chat: 'Your number',
  sms: 'Your number',
  email: 'Your e-mail address',
  web: 'Your visitor id',
};

export function PersonaCard({ view, persona, onChange }: PersonaCardProps): ReactElement {
  const type = view.channels.find(({ id }) => id === persona.channelId)?.type ?? 'external_chat';
  const lines = view.lines.filter(({ channelId }) => channelId === persona.channelId);
  const known = new Map<string, { name: string; unread: number }>();
  for (const { address, customerName, unread } of lines) {
    const before = known.get(address);
    known.set(address, {
      name: customerName ?? before?.name ?? '',
      unread: (before?.unread ?? 0) + Number(unread),
    });
  }

  return (
    <section className="card panel">
      <h2>Who you are</h2>
      <label>
        Write to
        <select
          value={persona.channelId}
          onChange={({ target }) => onChange({ ...persona, channelId: target.value })}
        >
          {view.channels.map(({ id, company, displayName }) => (
            <option key={id} value={id}>
              {company} · {displayName}
            </option>
          ))}
        </select>
      </label>
      <label>
        Your name
        <input value={persona.name} onChange={({ target }) => onChange({ ...persona, name: target.value })} />
      </label>
      <label>
        {ADDRESS_LABEL[type]}
        <input
          value={persona.address}
          onChange={({ target }) => onChange({ ...persona, address: target.value })}
        />
      </label>
      {known.size > 0 && <h3>Or carry on as</h3>}
      <div className="chips">
        {Array.from(known, ([address, { name, unread }]) => (
          <button
            key={address}
            aria-pressed={address === persona.address}
            onClick={() => onChange({ ...persona, address, name })}
          >
            {name || address} {unread > 0 && <span className="count">{unread}</span>}
          </button>
        ))}
      </div>
    </section>
  );
}
