import type { ReactElement } from 'react';
import type { Behaviour } from '../behaviour';
import { changeBehaviour } from './site-api';

interface FaultSwitchesProps {
  behaviour: Behaviour;
}

type Switch = {
  [Key in keyof Behaviour]: { key: Key; label: string; choices: Record<string, Behaviour[Key]> };
}[keyof Behaviour];

const SWITCHES: Switch[] = [
  {
    key: 'fault',
    label: 'When the company sends or dials',
    choices: {
      'Accept it': null,
      'Refuse it (422)': { status: 422, errorCode: 'recipient_unreachable' },
      'Ask it to slow down (429)': { status: 429 },
      'Be out of service (503)': { status: 503 },
      'Never answer': 'hang',
      'Accept it, but lose the reply': 'drop',
    },
  },
  {
    key: 'delayMs',
    label: 'Answer',
    choices: { 'At once': 0, 'After 2 seconds': 2000, 'After 8 seconds': 8000 },
  },
  { key: 'webhookCopies', label: 'Post each webhook', choices: { Once: 1, 'Three times': 3 } },
  { key: 'ticks', label: 'Ticks', choices: { 'Delivered, then read': 'delivered', None: 'none' } },
  {
    key: 'deliveredBeforeReply',
    label: 'Report “delivered”',
    choices: { 'After the reply': false, 'Before the reply': true },
  },
];

export function FaultSwitches({ behaviour }: FaultSwitchesProps): ReactElement {
  return (
    <section className="card panel">
      <h2>Make trouble</h2>
      <p className="hint">
        Real channels are slow, fail and repeat themselves. These apply to every channel and number.
      </p>
      {SWITCHES.map(({ key, label, choices }) => (
        <label key={key}>
          {label}
          <select
            value={JSON.stringify(behaviour[key])}
            onChange={({ target }) => void changeBehaviour({ [key]: JSON.parse(target.value) })}
          >
            {Object.entries(choices).map(([text, value]) => (
              <option key={text} value={JSON.stringify(value)}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
