import { useState, type ReactElement } from 'react';
import type { SiteView } from '../site/view';
import { CallCard } from './CallCard';
import { FaultSwitches } from './FaultSwitches';
import { useHandset } from './useHandset';

interface PhoneDeskProps {
  view: SiteView;
  /** It stays mounted behind the other tabs, so that a call goes on. */
  shown: boolean;
}

export function PhoneDesk({ view: { numbers, calls, behaviour }, shown }: PhoneDeskProps): ReactElement {
  const [chosenId, choose] = useState<string>();
  const [from, setFrom] = useState('+15550100');
  const [withheld, setWithheld] = useState(false);
  const [sendsTone, setSendsTone] = useState(false);
  const handset = useHandset(calls, sendsTone);
  const numberId = chosenId ?? numbers[0]?.id;

  return (
    <main className="desk" hidden={!shown}>
      <form
        className="card panel"
        onSubmit={(event) => {
          event.preventDefault();
          if (numberId) handset.ring(numberId, withheld ? null : from.trim());
        }}
      >
        <h2>Call the company</h2>
        <label>
          Virtual number
          <select value={numberId} required onChange={({ target }) => choose(target.value)}>
            {numbers.map(({ id, label, e164 }) => (
              <option key={id} value={id}>
                {label} · {e164}
              </option>
            ))}
          </select>
        </label>
        <label>
          Calling from
          <input
            type="tel"
            required
            disabled={withheld}
            value={from}
            onChange={({ target }) => setFrom(target.value)}
          />
        </label>
        <label className="tick">
          <input type="checkbox" checked={withheld} onChange={({ target }) => setWithheld(target.checked)} />
          Withhold the number
        </label>
        <label className="tick">
          <input
            type="checkbox"
            checked={sendsTone}
            onChange={({ target }) => setSendsTone(target.checked)}
          />
          Send a test tone, not the microphone
        </label>
        <p className="hint">With the app on this same computer, wear headphones or it will echo.</p>
        <button className="main" disabled={handset.busy}>
          Ring
        </button>
      </form>
      <section className="calls" aria-label="Calls">
        {handset.failure && (
          <p className="notice danger" role="alert">
            {handset.failure}
          </p>
        )}
        {calls.length === 0 && <p className="card empty">Ring a number, or dial any number from the app.</p>}
        {calls.map((call) => (
          <CallCard
            key={call.id}
            call={call}
            number={numbers.find(({ id }) => id === call.numberId)}
            handset={handset}
          />
        ))}
      </section>
      {shown && <FaultSwitches behaviour={behaviour} />}
    </main>
  );
}
