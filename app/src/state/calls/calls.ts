import { isLive, type LiveCall } from '@staff-messaging/contract/calls';
import type { PhoneNumber } from '@staff-messaging/contract/workspaces';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { listLiveCalls, postAccept, postCall, postCallStep, postDigits } from '../../api/calls';
import { failureCode } from '../../api/failure';
import type { CallDevice } from '../../lib/calls/call-device';
import { farNumber } from '../../lib/calls/party';
import { takingTurns } from '../../lib/in-turn';
import { atEnd, bestEffort } from '../../lib/lifetime';
import { thisCallDevice } from '../../native/calls/this-call-device';
import { attached } from '../attached';
import { refetchNow } from '../queries';
import type { UserSession } from '../sessions';
import { callLogKey, type CallFacts, type CallNotice, type CallsState, type HeldCall } from './call-state';
import { createLine, lineLock, type Line, type LineParts } from './line';
import { createRinging } from './ringing';
import { followWithSound } from './sound';

/** How many calls' revisions are kept, so that a late event cannot make an ended call ring again. */
const REMEMBERED_CALLS = 500;

/** No method rejects: whatever goes wrong becomes the state's `notice`. */
export interface Calls {
  store: StoreApi<CallsState>;
  place(from: PhoneNumber, toE164: string): Promise<void>;
  /** Ends the held call, if there is one. */
  accept(id: string): Promise<void>;
  decline(id: string): void;
  hangUp(): void;
  setMuted(muted: boolean): void;
  setSpeaker(speaker: boolean): void;
  sendDigit(digit: string): void;
  dismissNotice(): void;
}

export function createCalls(session: UserSession, device: CallDevice): Calls {
  const { http, live, signal, connection, workspaces } = session;
  const store = createStore<CallsState>(() => ({ ringing: [], held: null, notice: null }));
  const audioReady = followWithSound(session, store, device);
  const ringing = createRinging(http, signal, (calls) => store.setState({ ringing: calls }));
  const revs = new Map<string, number>();
  const digitsInTurn = takingTurns();
  let line: Line | null = null;

  const tell = (notice: CallNotice): void => store.setState({ notice });
  const ringingIds = (): string[] => store.getState().ringing.map(({ id }) => id);
  const change = (fields: Partial<HeldCall>): void =>
    store.setState(({ held }) => ({ held: held && { ...held, ...fields } }));

  function take(call: LiveCall): void {
    const known = revs.get(call.id) ?? -1;
    if (signal.aborted || call.rev < known) return;
    revs.set(call.id, call.rev);
    if (revs.size > REMEMBERED_CALLS) revs.delete(revs.keys().next().value ?? '');
    ringing.take(call);
    if (line?.id === call.id) line.take(call);
    const workspace = call.rev > known && workspaces.get(call.workspaceId);
    if (workspace) bestEffort(refetchNow(workspace.queryClient, { queryKey: callLogKey }));
  }

  async function catchUp(): Promise<void> {
    line?.renew();
    const before = ringingIds();
    const calls = await listLiveCalls(http);
    ringing.drop(before.filter((id) => !calls.some((call) => call.id === id)));
    calls.forEach(take);
    // Its sound went with a crash, or it was hung up while offline. Another tab that has it keeps the lock.
    for (const { id } of calls.filter((call) => call.heldHere && isLive(call) && call.id !== line?.id)) {
      bestEffort(
        session.device.tabs.exclusively(lineLock(id), () => postCallStep(http, id, 'end').then(take)),
      );
    }
  }

  function hold(facts: CallFacts, parts: Pick<LineParts, 'answering' | 'request'>): void {
    line?.hangUp();
    line = createLine({
      ...parts,
      session,
      device,
      id: facts.id,
      audioReady,
      onRow: take,
      onChange: change,
      onClosed(notice) {
        line = null;
        store.setState({ held: null, notice });
      },
    });
    const fresh = { answeredAt: null, unsteady: false, muted: false, speaker: false, digits: '' };
    store.setState({ held: { ...facts, ...fresh, phase: 'connecting' } });
    line.connect();
  }

  async function hasMicrophone(): Promise<boolean> {
    const granted = await device.askMicrophone().catch(() => null);
    if (!granted) tell({ kind: granted === null ? 'microphoneFailed' : 'microphoneRefused' });
    return granted === true && !signal.aborted;
  }

  function hangUp(): void {
    // Until the server has taken an acceptance, the call would go on ringing here.
    if (line && ringingIds().includes(line.id)) ringing.decline(line.id);
    line?.hangUp();
  }

  atEnd(
    signal,
    live.on('call:incoming', take),
    live.on('call:update', take),
    live.on('call:check', ({ id }) => line?.id === id && line.renew()),
    live.onSync(() => bestEffort(catchUp())),
    connection.online.subscribe((online) => online || ringing.drop(ringingIds())),
    () => ringing.drop(ringingIds()),
    () => line?.hangUp(),
  );
  bestEffort(catchUp());

  return {
    store,
    hangUp,
    decline: ringing.decline,
    dismissNotice: () => store.setState({ notice: null }),
    setSpeaker: (speaker) => change({ speaker }),
    setMuted(muted) {
      line?.setMuted(muted);
      change({ muted });
    },
    async place({ id: numberId, workspaceId, kind }, toE164) {
      if (!connection.online.getState()) return tell({ kind: 'failed', code: 'offline' });
      if (line) return tell({ kind: 'inCall' });
      const call = { id: session.device.newId(), workspaceId, numberId, toE164 };
      if (kind === 'personal') {
        const notLogged = (error: unknown): void => tell({ kind: 'notLogged', code: failureCode(error) });
        return device.openDialler(toE164).then(
          () => postCall(http, call).then(take, notLogged),
          () => tell({ kind: 'noDialler' }),
        );
      }
      if (!(await hasMicrophone()) || line) return;
      const facts = { id: call.id, workspaceId, farE164: toE164, contactId: null, contactName: null };
      hold(facts, { request: (sdp) => postCall(http, { ...call, sdp }) });
    },
    async accept(id) {
      if (!(await hasMicrophone()) || line?.id === id) return;
      const answering = store.getState().ringing.find((call) => call.id === id);
      if (!answering) return tell({ kind: 'gone' });
      const { workspaceId, contactId, contactName } = answering;
      const facts = { id, workspaceId, farE164: farNumber(answering), contactId, contactName };
      hold(facts, { answering, request: (sdp) => postAccept(http, id, sdp) });
    },
    sendDigit(digit) {
      const { held } = store.getState();
      if (held?.phase !== 'active') return;
      change({ digits: held.digits + digit });
      digitsInTurn(() => postDigits(http, held.id, digit)).catch((error: unknown) => {
        if (line?.id === held.id) tell({ kind: 'notSent', code: failureCode(error) });
      });
    },
  };
}

export const callsOf = attached((session: UserSession): Calls => createCalls(session, thisCallDevice));
