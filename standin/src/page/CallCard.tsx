import { useEffect, useState, type ReactElement } from 'react';
import type { ShownCall, ShownNumber } from '../site/view';
import type { CallAudio } from './call-audio';
import type { Handset } from './useHandset';

interface CallCardProps {
  call: ShownCall;
  number: ShownNumber | undefined;
  handset: Handset;
}

const METER_MS = 200;
const STATES = { ringing: 'Ringing', active: 'Connected', over: 'Over' };
const REFUSALS = { Decline: 'declined', 'Be busy': 'busy', 'Be no such number': 'bad_number' };

function Heard({ audio }: { audio: CallAudio }): ReactElement {
  const [pitch, setPitch] = useState<number | null>(null);
  useEffect(() => {
    const timer = setInterval(() => setPitch(audio.pitch()), METER_MS);
    return () => clearInterval(timer);
  }, [audio]);
  return (
    <output aria-label="Heard" aria-live="off">
      {pitch === null ? 'Silence' : `Sound at ${Math.round(pitch / 10) * 10} Hz`}
    </output>
  );
}

export function CallCard({ call, number, handset }: CallCardProps): ReactElement {
  const { id, caller, state, reason, digits } = call;
  const ends = [call.customerNumber ?? 'A withheld number', number?.label];
  const audio = handset.audio.get(id);
  const ringsHere = caller === 'company' && state === 'ringing';
  return (
    <article className="card panel">
      <div>
        <h2>{(caller === 'customer' ? ends : ends.reverse()).join(' → ')}</h2>
        <p className="hint">
          {STATES[state]}
          {reason && `: ${reason.replaceAll('_', ' ')}`}
        </p>
      </div>
      {state === 'active' && audio && <Heard audio={audio} />}
      {digits && <p>Keys pressed: {digits}</p>}
      {ringsHere && (
        <div className="tools">
          {Object.entries(REFUSALS).map(([label, why]) => (
            <button key={why} onClick={() => handset.hangUp(call, why)}>
              {label}
            </button>
          ))}
          <button className="main" disabled={handset.busy} onClick={() => handset.answer(call)}>
            Answer
          </button>
        </div>
      )}
      {!ringsHere && state !== 'over' && (
        <button className="main" onClick={() => handset.hangUp(call)}>
          Hang up
        </button>
      )}
    </article>
  );
}
