import { callTiming, isLive, type LiveCall } from '@staff-messaging/contract/calls';
import { listIceServers, postCallStep } from '../../api/calls';
import { ApiFailure, failureCode } from '../../api/failure';
import type { CallDevice, CallMedia, MediaHealth } from '../../lib/calls/call-device';
import { fakeMedia } from '../../lib/calls/fake-media';
import { atEnd, bestEffort, createAlarm } from '../../lib/lifetime';
import type { UserSession } from '../sessions';
import { endingOf, type CallNotice, type HeldCall } from './call-state';

export interface LineParts {
  session: UserSession;
  device: CallDevice;
  id: string;
  /** Set when the call is an incoming one. */
  answering?: LiveCall;
  audioReady(): Promise<void>;
  /** Places or accepts the call. */
  request(sdp: string | null): Promise<LiveCall>;
  onRow(call: LiveCall): void;
  onChange(change: Partial<HeldCall>): void;
  onClosed(notice: CallNotice | null): void;
}

/** One held call, from opening the microphone to switching it off. */
export interface Line {
  id: string;
  connect(): void;
  /** Takes the call's newest row. */
  take(call: LiveCall): void;
  /** Tells the server that this phone is still there. */
  renew(): void;
  setMuted(muted: boolean): void;
  hangUp(): void;
}

/** Held for as long as a call is, so that another tab of the same sign-in can tell whether it was abandoned. */
export const lineLock = (id: string): string => `call/${id}`;

export function createLine(parts: LineParts): Line {
  const { session, device, id, answering, onRow, onChange } = parts;
  const { http } = session;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const nextRenewal = createAlarm(signal, renew);
  const lapse = createAlarm(signal, () => hangUp({ kind: 'lost' }));
  let media: CallMedia | undefined;
  let muted = false;
  let stage: 'preparing' | 'asking' | 'held' = 'preparing';
  let awaitingAnswer = !answering;

  const endOnServer = (): void => bestEffort(postCallStep(http, id, 'end').then(onRow));

  function close(notice: CallNotice | null): void {
    if (signal.aborted) return;
    lifetime.abort();
    media?.close();
    parts.onClosed(notice);
  }

  function hangUp(notice: CallNotice | null): void {
    if (signal.aborted) return;
    close(notice);
    if (stage !== 'preparing') endOnServer();
  }

  function onHealth(health: MediaHealth): void {
    if (health === 'lost') hangUp({ kind: 'lost' });
    else if (!signal.aborted) onChange({ unsteady: health === 'unsteady' });
  }

  function extendLease(): void {
    nextRenewal.set(callTiming.renewMs);
    lapse.set(callTiming.leaseMs);
  }

  function renew(): void {
    if (stage !== 'held') return;
    nextRenewal.set(callTiming.renewMs);
    postCallStep(http, id, 'renew').then(
      (call) => {
        extendLease();
        onRow(call);
      },
      (error: unknown) => {
        if (['not_found', 'forbidden'].includes(failureCode(error))) close({ kind: 'ended' });
      },
    );
  }

  async function prepare(): Promise<string | null> {
    await parts.audioReady();
    const silent = answering && answering.sdp === null;
    const iceServers = silent ? [] : await listIceServers(http);
    if (signal.aborted) return null;
    const opened = silent ? fakeMedia() : await device.openMedia({ iceServers, onHealth });
    if (signal.aborted) {
      opened.close();
      return null;
    }
    media = opened;
    media.setMuted(muted);
    return media.describe(answering?.sdp ?? null);
  }

  function whyNot(error: unknown): CallNotice {
    if (!(error instanceof ApiFailure))
      return media ? { kind: 'failed', code: 'call_failed' } : { kind: 'microphoneFailed' };
    return error.code === 'wrong_state' ? { kind: 'gone' } : { kind: 'failed', code: error.code };
  }

  async function connect(): Promise<void> {
    try {
      const sdp = await prepare();
      if (signal.aborted) return;
      stage = 'asking';
      const call = await parts.request(sdp);
      stage = 'held';
      extendLease();
      onRow(call);
      // The server watches for a lost phone only from its first renewal.
      if (!signal.aborted) renew();
      // The hang-up may have overtaken the request.
      else if (isLive(call)) endOnServer();
    } catch (error) {
      close(whyNot(error));
      // With no reply, the server may have made the call all the same.
      if (stage === 'asking' && failureCode(error) === 'offline') endOnServer();
    }
    await new Promise<void>((closed) => atEnd(signal, closed));
  }

  return {
    id,
    renew,
    connect: () => bestEffort(session.device.tabs.exclusively(lineLock(id), connect)),
    hangUp: () => hangUp(null),
    setMuted(now) {
      muted = now;
      media?.setMuted(now);
    },
    take(call) {
      if (!isLive(call)) return close(endingOf(call));
      if (call.ringsYou) return;
      if (!call.heldHere) return close({ kind: 'gone' });
      const { contactId, contactName, answeredAt } = call;
      onChange({ phase: call.state === 'active' ? 'active' : 'ringing', answeredAt, contactId, contactName });
      if (!awaitingAnswer || !call.sdp) return;
      awaitingAnswer = false;
      media?.takeAnswer(call.sdp).catch(() => hangUp({ kind: 'failed', code: 'call_failed' }));
    },
  };
}
