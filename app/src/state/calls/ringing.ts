import { callTiming, type LiveCall } from '@staff-messaging/contract/calls';
import { postCallStep } from '../../api/calls';
import type { Http } from '../../api/http';
import { bestEffort, createAlarm } from '../../lib/lifetime';

/** Time for the server's own word that a call was missed to arrive first. */
const GRACE_MS = 3000;

export interface Ringing {
  /** Takes a call's newest row. */
  take(call: LiveCall): void;
  decline(id: string): void;
  /** For calls of which the server no longer knows, or can no longer tell. */
  drop(ids: string[]): void;
}

/** The calls that ring this phone. None rings for ever, even if no word of its end arrives. */
export function createRinging(
  http: Http,
  signal: AbortSignal,
  onChange: (calls: LiveCall[]) => void,
): Ringing {
  const rings = new Map<string, { call: LiveCall; until: number }>();
  const declined = new Set<string>();
  const expiry = createAlarm(signal, publish);

  function publish(): void {
    for (const [id, { until }] of rings) if (until <= Date.now()) rings.delete(id);
    const [oldest] = rings.values();
    if (oldest) expiry.set(oldest.until - Date.now());
    else expiry.clear();
    onChange([...rings.values()].map(({ call }) => call));
  }

  function drop(ids: string[]): void {
    if (ids.filter((id) => rings.delete(id)).length > 0) publish();
  }

  function decline(id: string): void {
    declined.add(id);
    drop([id]);
    bestEffort(postCallStep(http, id, 'decline'));
  }

  return {
    drop,
    decline,
    take(call) {
      if (!call.ringsYou) {
        declined.delete(call.id);
        return drop([call.id]);
      }
      // The server has not heard yet.
      if (declined.has(call.id)) return decline(call.id);
      const until = rings.get(call.id)?.until ?? Date.now() + callTiming.ringMs + GRACE_MS;
      rings.set(call.id, { call, until });
      publish();
    },
  };
}
